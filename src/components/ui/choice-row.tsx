import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';

export interface Choice<Value> extends Pick<ListRowProps, 'subtitle' | 'leading'> {
  value: Value;
  label: string;
}

interface ChoiceRowProps<Value> {
  choice: Choice<Value>;
  isSelected: boolean;
  isMultiple?: boolean;
  onSelect: (value: Value) => void;
}

export function ChoiceRow<Value>({
  choice,
  isSelected,
  isMultiple = false,
  onSelect,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <ListRow
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      title={choice.label}
      subtitle={choice.subtitle}
      leading={choice.leading}
      trailing={
        <Icon
          name={isSelected ? 'checkCircle' : 'circle'}
          size={24}
          color={isSelected ? 'foreground' : 'secondary'}
        />
      }
      onPress={() => {
        onSelect(choice.value);
      }}
    />
  );
}
