import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { type Tone, TONE_FILL_CLASSES } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

export interface ChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  className?: string;
}

export function Chip({ label, tone, icon, className }: ChipProps): ReactElement {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-card px-2.5 py-[5px]',
        TONE_FILL_CLASSES[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="chip" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
