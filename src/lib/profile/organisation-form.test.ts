import { buildOrganisation } from '@test/builders/account';

import {
  createOrganisationFormSchema,
  toOrganisationFormValues,
} from '@/lib/profile/organisation-form';
import { i18n } from '@/locales/i18n';

const schema = createOrganisationFormSchema(i18n.t);
const VALUES = toOrganisationFormValues(buildOrganisation());

test.each([
  ['40', 2400],
  ['37,5', 2250],
  ['٤٨', 2880],
  ['168', 10_080],
  [' ', null],
])('overtime after %p hours is %p minutes', (overtimeHours, expectedMin) => {
  expect(schema.parse({ ...VALUES, overtimeHours }).weeklyOvertimeMin).toBe(expectedMin);
});

test.each(['0', '168.1', '-8', 'forty'])('overtime after %p hours is refused', (overtimeHours) => {
  expect(schema.safeParse({ ...VALUES, overtimeHours }).error?.issues).toMatchObject([
    { path: ['overtimeHours'] },
  ]);
});

test.each([1, 2300, 2419])(
  'an untouched threshold of %i minutes is saved unchanged',
  (weeklyOvertimeMin) => {
    const values = toOrganisationFormValues(buildOrganisation({ weeklyOvertimeMin }));

    expect(schema.parse(values).weeklyOvertimeMin).toBe(weeklyOvertimeMin);
  },
);
