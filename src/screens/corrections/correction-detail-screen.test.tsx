import { screen } from '@testing-library/react-native';

import type { CorrectionRead } from '@/api/generated';
import { buildClock } from '@test/builders/clock';
import { buildCorrection, buildShiftDetail } from '@test/builders/timesheet';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

function renderCorrection(overrides: Partial<CorrectionRead> = {}) {
  const routes = {
    'GET /corrections/{id}': buildCorrection(overrides),
    'GET /shifts/{id}': buildShiftDetail(),
    'GET /clock': buildClock(),
  };
  return renderScreen('CorrectionDetail', { correctionId: 'correction-1' }, { routes });
}

test('a rejected correction shows the comment of the manager', async () => {
  await renderCorrection({
    status: 'rejected',
    reviewerId: 'member-2',
    reviewComment: 'The gate log says five',
  });

  expect(await screen.findByText(/The gate log says five/)).toBeOnTheScreen();
});

test('a pending correction can be withdrawn', async () => {
  const { api } = await renderCorrection();
  await pressButton('Withdraw');
  api.setRoutes({
    'POST /requests/correction-1/withdrawal': null,
    'GET /corrections/{id}': buildCorrection({ status: 'withdrawn' }),
  });

  await pressButton('Withdraw request');

  expect(await screen.findAllByText('Withdrawn')).not.toHaveLength(0);
});

test.each<Partial<CorrectionRead>>([
  { action: 'edit' },
  { action: 'add', shiftId: null, before: null },
])('a rejected $action opens a new form with its values', async (overrides) => {
  await renderCorrection({ status: 'rejected', reason: 'Late delivery', ...overrides });

  await pressButton('Edit and send again');

  expect(await screen.findByRole('button', { name: 'End: 18:00' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Late delivery');
});

test('the correction of another member promises no decision in the inbox', async () => {
  await renderCorrection({ memberId: 'member-2' });
  await screen.findByText('Waiting for a manager');

  expect(screen.queryByText('The decision will arrive in your inbox')).not.toBeOnTheScreen();
});
