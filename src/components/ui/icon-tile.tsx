import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { type Tone, TONE_FILL_CLASSES } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'neutral', isRound = false }: IconTileProps): ReactElement {
  return (
    <View
      className={clsx(
        'size-11 items-center justify-center',
        isRound ? 'rounded-full' : 'rounded-tile',
        TONE_FILL_CLASSES[tone],
      )}
    >
      <Icon name={icon} size={22} color={tone} />
    </View>
  );
}
