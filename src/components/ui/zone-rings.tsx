import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/icons';

interface ZoneRingsProps {
  icon: IconName;
  /** Leaves out the outer ring. */
  isCompact?: boolean;
}

/** The brand's motif: concentric zones around an icon. */
export function ZoneRings({ icon, isCompact = false }: ZoneRingsProps): ReactElement {
  const innerRings = (
    <View className="size-[136px] items-center justify-center rounded-full bg-accent/30">
      <View className="size-20 items-center justify-center rounded-full bg-accent">
        <Icon name={icon} size={38} color="onAccent" />
      </View>
    </View>
  );
  if (isCompact) {
    return innerRings;
  }
  return (
    <View className="size-48 items-center justify-center self-center rounded-full border border-dashed border-zone/50 bg-accent/15">
      {innerRings}
    </View>
  );
}
