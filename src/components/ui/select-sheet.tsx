import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet, type ChoiceSheetProps } from '@/components/ui/choice-sheet';
import { SearchSheet } from '@/components/ui/search-sheet';
import { matchesSearch } from '@/lib/search';

const MAX_UNSEARCHED_CHOICE_COUNT = 7;

/** A sheet for a complete list of choices, with a search field when the list is long. */
export function SelectSheet<Value extends string | number>(
  props: ChoiceSheetProps<Value>,
): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  if (props.choices.length <= MAX_UNSEARCHED_CHOICE_COUNT) {
    return <ChoiceSheet {...props} />;
  }
  return (
    <SearchSheet
      {...props}
      choices={props.choices.filter((choice) =>
        matchesSearch(`${choice.label} ${choice.subtitle ?? ''}`, searchText),
      )}
      search={{ label: t('common.search'), value: searchText, onChangeText: setSearchText }}
      onClose={() => {
        setSearchText('');
        props.onClose();
      }}
    />
  );
}
