import { type ReactElement, type ReactNode, useState } from 'react';

import type { Choice } from '@/components/ui/choice-row';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { ListRow } from '@/components/ui/list-row';
import { type Preferences, usePreferences } from '@/stores/preferences';

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  title: string;
  leading: ReactNode;
  choices: Choice<Preferences[Name]>[];
}

/** Shows a device preference, and changes it in a sheet. */
export function PreferenceRow<Name extends keyof Preferences>({
  name,
  title,
  leading,
  choices,
}: PreferenceRowProps<Name>): ReactElement {
  const value = usePreferences((preferences) => preferences[name]);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        leading={leading}
        title={title}
        subtitle={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        choices={choices}
        selectedValues={[value]}
        onSelect={(selectedValue) => usePreferences.setState({ [name]: selectedValue })}
      />
    </>
  );
}
