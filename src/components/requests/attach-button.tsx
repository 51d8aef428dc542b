import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { IconName } from '@/constants/icons';
import { useColors } from '@/hooks/use-colors';

interface AttachButtonProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isBusy?: boolean;
  onPress: () => void;
}

/** The empty state of a form's attachment field. */
export function AttachButton({
  icon,
  isBusy = false,
  ...rowProps
}: AttachButtonProps): ReactElement {
  const colors = useColors();
  return (
    <View className="rounded-field border border-dashed border-secondary/50 bg-card px-4">
      <ListRow
        {...rowProps}
        leading={<IconTile icon={icon} />}
        trailing={
          isBusy ? (
            <ActivityIndicator aria-hidden color={colors.secondary} />
          ) : (
            <Icon name="add" color="secondary" />
          )
        }
      />
    </View>
  );
}
