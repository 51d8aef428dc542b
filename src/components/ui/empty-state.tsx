import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { ZoneRings } from '@/components/ui/zone-rings';
import type { IconName } from '@/constants/icons';
import { useHasShortLines } from '@/hooks/use-has-short-lines';

const MAX_TITLE_WIDTH = 288;
/** In a shorter window the action would start out under the tab bar. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { fontScale, height } = useWindowDimensions();
  const hasShortLines = useHasShortLines();
  const isCompact = height < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <View className={clsx('items-center gap-2 px-3 pb-6', isCompact ? 'pt-2' : 'pt-12')}>
      {!hasShortLines && <ZoneRings icon={icon} isCompact={isCompact} />}
      <Text
        role="heading"
        variant="heading"
        className="pt-5 text-center"
        style={{ maxWidth: MAX_TITLE_WIDTH * fontScale }}
      >
        {title}
      </Text>
      <Text variant="paragraph" color="secondary" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-4" />}
    </View>
  );
}
