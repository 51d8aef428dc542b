import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { setISODay } from 'date-fns/setISODay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactElement, useState } from 'react';

import styles from './picker.module.css';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface CalendarGridProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  language: string;
  onChange: (value: string) => void;
}

export function CalendarGrid(props: CalendarGridProps): ReactElement {
  const { value, minimumDate, maximumDate, language, onChange } = props;
  const [month, setMonth] = useState(startOfMonth(parseISO(value)));

  return (
    <div>
      <div className={styles.month}>
        <span>{month.toLocaleDateString(language, { month: 'long', year: 'numeric' })}</span>
        <button
          type="button"
          aria-label="Previous month"
          onClick={() => setMonth(addMonths(month, -1))}
        >
          ‹
        </button>
        <button type="button" aria-label="Next month" onClick={() => setMonth(addMonths(month, 1))}>
          ›
        </button>
      </div>
      <div className={styles.days}>
        {ISO_WEEKDAYS.map((weekday) => (
          <span key={weekday}>
            {setISODay(month, weekday).toLocaleDateString(language, { weekday: 'narrow' })}
          </span>
        ))}
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((day) => {
          const date = formatISO(day, { representation: 'date' });
          return (
            <button
              key={date}
              type="button"
              style={{ gridColumn: getISODay(day) }}
              aria-pressed={date === value}
              disabled={date < (minimumDate ?? date) || date > (maximumDate ?? date)}
              onClick={() => onChange(date)}
            >
              {day.getDate()}
            </button>
          );
        })}
      </div>
    </div>
  );
}
