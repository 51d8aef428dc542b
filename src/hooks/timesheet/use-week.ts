import { useState } from 'react';

import { useMembership } from '@/hooks/account/use-membership';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { addCalendarDays, getWeekStartDate } from '@/lib/calendar';
import { MINUTE_MS } from '@/lib/durations';

export interface Week {
  startDate: string;
  endDate: string;
  /** 0 for the current week, -1 for the one before. */
  offset: number;
  setOffset: (offset: number) => void;
}

export function useWeek(): Week {
  const { organisation } = useMembership();
  const { getDate } = useFormat();
  const today = getDate(useNow(MINUTE_MS));
  const [offset, setOffset] = useState(0);
  const startDate = addCalendarDays(getWeekStartDate(today, organisation.weekStart), 7 * offset);
  return { startDate, endDate: addCalendarDays(startDate, 6), offset, setOffset };
}
