import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';

interface InlineActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A button without fill or padding, so that it lines up with the text above it. */
export function InlineAction({ icon, label, onPress }: InlineActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 self-start active:opacity-60"
    >
      <Icon name={icon} size={18} />
      <Text variant="rowTitle" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
