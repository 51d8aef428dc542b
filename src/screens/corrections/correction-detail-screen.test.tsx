import { screen } from '@testing-library/react-native';

import type { CorrectionRead } from '@/api/generated';
import { buildCorrection } from '@test/builders/timesheet';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

function renderCorrection(overrides: Partial<CorrectionRead> = {}) {
  const routes = { 'GET /corrections/{id}': buildCorrection(overrides) };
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
