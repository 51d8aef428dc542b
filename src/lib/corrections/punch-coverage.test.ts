import { includesPunch } from '@/lib/corrections/punch-coverage';
import { buildQueuedPunch } from '@test/builders/clock';
import { buildCorrection } from '@test/builders/timesheet';

test.each([
  ['07:59:59', false],
  ['08:00:00', true],
  ['17:00:59', true],
  ['17:01:00', false],
])('a correction from 08:00 to 17:00 includes a punch at %s: %s', (time, expected) => {
  const punch = buildQueuedPunch({ deviceAt: `2027-01-06T${time}Z` });

  expect(includesPunch(buildCorrection(), punch)).toBe(expected);
});

test('the removal of a shift includes no punch', () => {
  const punch = buildQueuedPunch({ deviceAt: '2027-01-06T09:00:00Z' });

  expect(includesPunch(buildCorrection({ after: null }), punch)).toBe(false);
});
