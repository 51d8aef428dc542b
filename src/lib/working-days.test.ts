import { countWorkingDays } from '@/lib/working-days';

import cases from '../../test/cases/working-days.json';

test.each(cases)('$name', ({ startDate, endDate, workingDays, holidays, expected }) => {
  expect(countWorkingDays(startDate, endDate, { workingDays, holidays })).toBe(expected);
});
