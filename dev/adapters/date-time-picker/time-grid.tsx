import type { ReactElement } from 'react';

import styles from './picker.module.css';

interface NumberGridProps {
  label: string;
  count: number;
  step: number;
  value: string;
  onChange: (value: string) => void;
}

function NumberGrid({ label, count, step, value, onChange }: NumberGridProps): ReactElement {
  const options = Array.from({ length: count }, (_, index) =>
    String(index * step).padStart(2, '0'),
  );

  return (
    <div role="group" aria-label={label} className={styles.numbers}>
      {options.map((option) => (
        <button
          key={option}
          type="button"
          aria-pressed={option === value}
          onClick={() => onChange(option)}
        >
          {option}
        </button>
      ))}
    </div>
  );
}

interface TimeGridProps {
  value: string;
  onChange: (value: string) => void;
}

export function TimeGrid({ value, onChange }: TimeGridProps): ReactElement {
  const [hour = '00', minute = '00'] = value.split(':');

  return (
    <>
      <NumberGrid
        label="Hour"
        count={24}
        step={1}
        value={hour}
        onChange={(newHour) => onChange(`${newHour}:${minute}`)}
      />
      <NumberGrid
        label="Minute"
        count={12}
        step={5}
        value={minute}
        onChange={(newMinute) => onChange(`${hour}:${newMinute}`)}
      />
    </>
  );
}
