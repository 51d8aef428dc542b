import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { type Tone, TONE_FILL_CLASSES } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHasShortLines } from '@/hooks/use-has-short-lines';

const ICON_SIZE = 22;

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string | null;
  actions?: { label: string; onPress: () => void }[];
  /** Has screen readers speak the notice when it appears: for verdicts and errors. */
  isAnnounced?: boolean;
  children?: ReactNode;
}

export function Notice({
  tone,
  icon,
  title,
  message,
  actions = [],
  isAnnounced = false,
  children,
}: NoticeProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hasShortLines = useHasShortLines();
  // In the neutral colour, the title and the actions would look disabled.
  const emphasisColor = tone === 'neutral' ? 'foreground' : tone;
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={isAnnounced ? 'alert' : undefined}
      className={clsx('flex-row gap-3 rounded-field px-3.5 py-3', TONE_FILL_CLASSES[tone])}
    >
      {!hasShortLines && (
        <View className="justify-center" style={{ height: ICON_SIZE * Math.min(fontScale, 2) }}>
          <Icon name={icon} size={ICON_SIZE} color={tone} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="rowTitle" color={emphasisColor}>
          {title}
        </Text>
        {children}
        {message ? (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        ) : null}
        {actions.length > 0 && (
          <View className="-mb-2.5 -mt-1 flex-row flex-wrap gap-x-5">
            {actions.map((action) => (
              <Pressable
                key={action.label}
                role="button"
                onPress={action.onPress}
                className="min-h-11 min-w-11 max-w-full justify-center py-3 active:opacity-60"
              >
                <Text variant="control" color={emphasisColor} className="underline">
                  {action.label}
                </Text>
              </Pressable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
