import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { IconName } from '@/constants/icons';

interface AttachButtonProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** Stands in a form where its attachment will be. */
export function AttachButton({ icon, ...rowProps }: AttachButtonProps): ReactElement {
  return (
    <View className="rounded-field border border-dashed border-secondary/50 bg-card px-4">
      <ListRow
        {...rowProps}
        leading={<IconTile icon={icon} />}
        trailing={<Icon name="add" color="secondary" />}
      />
    </View>
  );
}
