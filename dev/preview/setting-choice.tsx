import type { ReactElement } from 'react';

import { useSettings } from '../simulation/stores';
import type { SimulationSettings } from '../simulation/types';

interface SettingChoiceProps<Key extends keyof SimulationSettings> {
  label: string;
  settingKey: Key;
  /** Maps each option's label to its value. */
  options: Record<string, SimulationSettings[Key]>;
}

export function SettingChoice<Key extends keyof SimulationSettings>({
  label,
  settingKey,
  options,
}: SettingChoiceProps<Key>): ReactElement {
  const currentValue = useSettings((settings) => settings[settingKey]);

  return (
    <fieldset>
      <legend>{label}</legend>
      {Object.entries(options).map(([optionLabel, value]) => (
        <button
          key={optionLabel}
          aria-pressed={value === currentValue}
          onClick={() => useSettings.setState({ [settingKey]: value })}
        >
          {optionLabel}
        </button>
      ))}
    </fieldset>
  );
}
