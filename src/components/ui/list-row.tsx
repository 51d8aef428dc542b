import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { Chip, type ChipProps } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useHasNarrowRows } from '@/hooks/use-has-narrow-rows';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { stackDetails } from '@/lib/details';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-3';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string | null;
  /** An `IconTile` or `Initials`. It is left out where the text needs the whole width. */
  leading?: ReactNode;
  /** Replaces the chevron that a row with `onPress` ends with. */
  trailing?: ReactNode;
  /** Replaces the chevron too. In a narrow row it moves under the subtitle. */
  chip?: ChipProps;
  /** At a large text size it moves under the subtitle. */
  value?: string;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** A row without side padding, for a `RowGroup`, `GroupedRow`, `Card` or `Sheet`. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  chip,
  value,
  isDestructive = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const hasNarrowRows = useHasNarrowRows();
  const hasShortLines = useHasShortLines();
  const content = (
    <>
      {!hasShortLines && leading}
      <View className="flex-1">
        <Text variant="rowTitle" color={isDestructive ? 'danger' : 'foreground'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {isLargeText ? stackDetails(subtitle) : subtitle}
          </Text>
        ) : null}
        {value !== undefined && isLargeText && (
          <Text variant="paragraph" color="secondary">
            {value}
          </Text>
        )}
        {chip && hasNarrowRows && <Chip {...chip} className="mt-1 self-start" />}
      </View>
      {value !== undefined && !isLargeText && (
        <Text variant="paragraph" color="secondary" numberOfLines={2} className="max-w-[40%]">
          {value}
        </Text>
      )}
      {trailing ? <View className="max-w-[45%]">{trailing}</View> : null}
      {chip && !hasNarrowRows && <Chip {...chip} />}
      {trailing === undefined && !chip && onPress && <Icon name="chevronEnd" color="secondary" />}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASS}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => {
        onPress();
      }}
      className={`${ROW_CLASS} active:opacity-60`}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}
