import { fireEvent, screen } from '@testing-library/react-native';

import type { UnresolvedItem } from '@/api/generated';
import { buildMe, buildMember, buildOrganisation } from '@test/builders/account';
import { buildPage } from '@test/builders/page';
import { pressButton } from '@test/interactions';
import { pickDateTime, renderScreen } from '@test/render';

const FLAGGED_ITEM: UnresolvedItem = {
  id: 'item-1',
  type: 'flagged_shift',
  date: '2026-12-30',
  memberName: 'Tomás Ferreira',
  siteName: 'Riverside Depot',
};

async function renderPeriodLock(lockedThrough: string | null, items: UnresolvedItem[] = []) {
  const phone = await renderScreen('PeriodLock', undefined, {
    me: buildMe({
      member: buildMember({ role: 'manager' }),
      organisation: buildOrganisation({ lockedThrough }),
    }),
    routes: {
      'GET /period-lock/unresolved': { ...buildPage(items), totalCount: items.length },
      'PUT /period-lock': null,
    },
  });
  return { ...phone, getSentBody: () => phone.api.getRequests('PUT /period-lock')[0]?.body };
}

test('last month is locked after a confirmation', async () => {
  const { getSentBody } = await renderPeriodLock(null);
  await screen.findByText('Ready to lock');

  await pressButton('Lock through 31 Dec 2026');
  await pressButton('Lock');

  expect(getSentBody()).toEqual({ lockedThrough: '2026-12-31' });
});

test('an unresolved item disables the lock', async () => {
  await renderPeriodLock(null, [FLAGGED_ITEM]);

  expect(await screen.findByText('1 to resolve first')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Lock through 31 Dec 2026' })).toBeDisabled();
});

test.each([
  ['flagged_shift', 'ShiftDetail'],
  ['open_shift', 'ShiftDetail'],
  ['pending_correction', 'ApprovalDetail'],
] as const)('an unresolved %s opens %s', async (type, expected) => {
  const { navigation } = await renderPeriodLock(null, [{ ...FLAGGED_ITEM, type }]);

  await pressButton(/Tomás Ferreira/);

  expect(navigation.getCurrentRoute()?.name).toBe(expected);
});

test('an unlock without a reason is not sent', async () => {
  const { getSentBody } = await renderPeriodLock('2026-12-31');

  await pressButton('Unlock');
  await pressButton('Unlock days');

  expect(screen.getByText('Give a reason.')).toBeOnTheScreen();
  expect(getSentBody()).toBeUndefined();
});

test('unlocking from a day keeps the days before it locked', async () => {
  const { getSentBody } = await renderPeriodLock('2026-12-31');

  await pressButton('Unlock');
  await pressButton(/^Unlock from/);
  await pickDateTime('2026-12-15');
  await fireEvent.changeText(screen.getByLabelText('Reason'), 'Missed overtime');
  await pressButton('Unlock days');

  expect(getSentBody()).toEqual({ lockedThrough: '2026-12-14', reason: 'Missed overtime' });
});

test('a lock through yesterday leaves nothing to lock', async () => {
  await renderPeriodLock('2027-01-06');

  expect(await screen.findByText('Every past day is locked')).toBeOnTheScreen();
});

test('Export opens on the last locked month', async () => {
  await renderPeriodLock('2026-11-30');

  await pressButton('Export');

  expect(await screen.findByRole('button', { name: 'First day: 1 Nov 2026' })).toBeOnTheScreen();
});
