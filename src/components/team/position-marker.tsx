import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LivePositionRead } from '@/api/generated';
import { Initials } from '@/components/ui/initials';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/colors';
import { useFormat } from '@/hooks/use-format';
import { isPositionStale } from '@/lib/team/position-age';
import { ColorScope } from '@/providers/color-scope';

interface PositionMarkerProps {
  position: LivePositionRead;
  nowMs: number;
  isSelected: boolean;
}

/** Light in both themes, to stand out from a dark map. */
export function PositionMarker({ position, nowMs, isSelected }: PositionMarkerProps): ReactElement {
  const { formatAge } = useFormat();
  const isStale = isPositionStale(position.at, nowMs);

  return (
    <ColorScope scheme="light" className="items-center p-1">
      <View
        style={SHADOWS.raised}
        className={clsx(
          'rounded-full border-2 border-card p-[3px]',
          isSelected ? 'bg-position' : 'bg-foreground',
        )}
      >
        <Initials name={position.memberName} />
      </View>
      <View
        style={SHADOWS.raised}
        className={clsx(
          '-mt-2 rounded-full border border-secondary px-2 py-0.5',
          isStale ? 'bg-warningFill' : 'bg-card',
        )}
      >
        <Text variant="tab" color={isStale ? 'warning' : 'foreground'} numberOfLines={1}>
          {formatAge(position.at, nowMs)}
        </Text>
      </View>
    </ColorScope>
  );
}
