import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { type Choice, ChoiceRow } from '@/components/ui/choice-row';
import { Sheet, type SheetProps } from '@/components/ui/sheet';

export const MAX_UNSEARCHED_CHOICE_COUNT = 7;

export interface ChoiceSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  choices: readonly Choice<Value>[];
  selectedValues: readonly Value[];
  /** Keeps the sheet open after a choice; `onSelect` then toggles the value. */
  isMultiple?: boolean;
  onSelect: (value: Value) => void;
}

/** A row of a choice sheet. Choosing it closes the sheet unless `isMultiple` is set. */
export function SheetChoice<Value>({
  choice,
  selectedValues,
  isMultiple,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value> & { choice: Choice<Value> }): ReactElement {
  return (
    <ChoiceRow
      choice={choice}
      isSelected={selectedValues.includes(choice.value)}
      isMultiple={isMultiple}
      onSelect={(value) => {
        onSelect(value);
        if (!isMultiple) {
          onClose();
        }
      }}
    />
  );
}

/** A sheet for a short list of choices. `SearchSheet` serves long and paged lists. */
export function ChoiceSheet<Value extends string | number>(
  props: ChoiceSheetProps<Value>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <View>
        {props.choices.map((choice) => (
          <SheetChoice key={choice.value} choice={choice} {...props} />
        ))}
      </View>
      {props.isMultiple && <Button label={t('common.done')} onPress={props.onClose} />}
    </Sheet>
  );
}
