import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import type { DateTimePickerProps } from '@/adapters/date-time-picker';
import { useColors } from '@/hooks/use-colors';

import { CalendarGrid } from './calendar-grid';
import styles from './picker.module.css';
import { TimeGrid } from './time-grid';

// A phone's picker takes these labels from the system, so the app has no translation for them.
const LABELS = {
  en: { cancel: 'Cancel', confirm: 'OK' },
  ar: { cancel: 'إلغاء', confirm: 'حسنًا' },
};

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, minimumDate, maximumDate, title, onConfirm, onCancel } = props;
  const [inputValue, setInputValue] = useState(props.value);
  const { language } = useTranslation().i18n;
  const labels = language === 'ar' ? LABELS.ar : LABELS.en;
  const { scheme } = useColors();
  // The input's value is empty while one of its segments is.
  const value = inputValue || props.value;

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <div tabIndex={-1} className={styles.backdrop} onClick={onCancel} />
      <form
        className={styles.picker}
        data-scheme={scheme}
        data-testid="date-time-picker"
        action={() => onConfirm(value)}
      >
        <label>
          {title}
          <input
            required
            type={mode}
            min={minimumDate}
            max={maximumDate}
            value={inputValue}
            onChange={(event) => setInputValue(event.target.value)}
          />
        </label>
        {mode === 'date' ? (
          <CalendarGrid
            key={value.slice(0, 'YYYY-MM'.length)}
            value={value}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            language={language}
            onChange={setInputValue}
          />
        ) : (
          <TimeGrid value={value} onChange={setInputValue} />
        )}
        <div className={styles.actions}>
          <button type="button" onClick={onCancel}>
            {labels.cancel}
          </button>
          <button type="submit">{labels.confirm}</button>
        </div>
      </form>
    </Modal>
  );
}
