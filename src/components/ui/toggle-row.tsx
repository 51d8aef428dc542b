import type { ReactElement } from 'react';
import { Pressable, Switch } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { PALETTES } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/**
 * A switch is lower than 44 pt, so the whole row toggles it. A touch on the switch does not reach
 * the row, because `Switch` takes the responder. Screen readers and keyboards get only the switch.
 */
export function ToggleRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="active:opacity-60"
    >
      <ListRow
        {...rowProps}
        trailing={
          <Switch
            // Unlike a View, a Switch ignores `aria-label`.
            accessibilityLabel={rowProps.title}
            value={isOn}
            disabled={isDisabled}
            onValueChange={onChange}
            ios_backgroundColor={colors.secondary}
            thumbColor={PALETTES.light.card}
            trackColor={{ false: colors.secondary, true: PALETTES.light.zone }}
          />
        }
      />
    </Pressable>
  );
}
