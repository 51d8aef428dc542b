import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { PALETTES } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Unlike a View, a Switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={12}
          ios_backgroundColor={colors.secondary}
          thumbColor={PALETTES.light.card}
          trackColor={{ false: colors.secondary, true: PALETTES.light.zone }}
        />
      }
    />
  );
}
