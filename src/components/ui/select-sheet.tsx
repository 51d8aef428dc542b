import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Choice } from '@/components/ui/choice-row';
import {
  ChoiceSheet,
  type ChoiceSheetProps,
  MAX_UNSEARCHED_CHOICE_COUNT,
} from '@/components/ui/choice-sheet';
import { SearchSheet } from '@/components/ui/search-sheet';
import { matchesSearch } from '@/lib/search';

/** A sheet for a complete list of choices, with a search field when the list is long. */
export function SelectSheet<Value extends string | number>(
  props: ChoiceSheetProps<Value>,
): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  if (props.choices.length <= MAX_UNSEARCHED_CHOICE_COUNT) {
    return <ChoiceSheet {...props} />;
  }
  const matches = props.choices.filter((choice) =>
    matchesSearch(`${choice.label} ${choice.subtitle ?? ''}`, searchText),
  );
  // With `isMultiple` a row would jump away from under the finger that toggles it.
  const isPinned = ({ value }: Choice<Value>): boolean =>
    !props.isMultiple && props.selectedValues.includes(value);
  return (
    <SearchSheet
      {...props}
      choices={[...matches.filter(isPinned), ...matches.filter((choice) => !isPinned(choice))]}
      search={{ label: t('common.search'), value: searchText, onChangeText: setSearchText }}
      onClose={() => {
        setSearchText('');
        props.onClose();
      }}
    />
  );
}
