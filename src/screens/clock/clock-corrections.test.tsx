import { screen } from '@testing-library/react-native';

import { usePunchQueue } from '@/stores/punch-queue';
import { buildShift } from '@test/builders/clock';
import { buildPage } from '@test/builders/page';
import { buildCorrection } from '@test/builders/timesheet';
import { renderClockScreen } from '@test/clock-screen';
import type { ApiRoutes } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { queuePunches } from '@test/punch-queue';
import { advanceTime, type RenderOptions } from '@test/render';

const SENT_CORRECTION = { 'GET /corrections': buildPage([buildCorrection()]) };

describe('a refused shift', () => {
  async function renderRefusedShift(options?: RenderOptions) {
    await renderClockScreen(options);
    await queuePunches(
      { kind: 'in', deviceAt: '2027-01-06T08:00:00Z', refusalMessage: 'The site is archived.' },
      { kind: 'out', deviceAt: '2027-01-06T17:00:00Z', refusalMessage: 'Not on the clock.' },
    );
  }

  test('gives only the first refusal', async () => {
    await renderRefusedShift();

    expect(screen.getByText('The site is archived.')).toBeOnTheScreen();
    expect(screen.queryByText('Not on the clock.')).not.toBeOnTheScreen();
  });

  test('is dismissed with one confirmation', async () => {
    await renderRefusedShift();

    await pressButton('Dismiss');
    await pressButton('Dismiss punches');

    expect(usePunchQueue.getState().punches).toEqual([]);
  });

  test('prefills its correction offline', async () => {
    await renderRefusedShift({ isOnline: false });

    await pressButton('Request a correction');
    await advanceTime(2000);

    expect(screen.getByRole('button', { name: 'End: 18:00' })).toBeOnTheScreen();
  });

  test('needs no confirmation of its dismissal once a correction was sent', async () => {
    await renderRefusedShift({ routes: SENT_CORRECTION });
    await screen.findByText('Correction sent');

    await pressButton('Dismiss');

    expect(usePunchQueue.getState().punches).toEqual([]);
  });
});

describe('a shift of over 16 hours', () => {
  function renderLongShift(routes?: ApiRoutes) {
    const shift = buildShift({ id: 'shift-1', startAt: '2027-01-04T08:00:00Z' });
    return renderClockScreen({ now: '2027-01-05T07:55:00Z', clock: { shift }, routes });
  }

  test('asks for the real end time', async () => {
    const { navigation } = await renderLongShift();

    await pressButton('Enter when I finished');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'CorrectionForm',
      params: { shiftId: 'shift-1' },
    });
  });

  test('leads to its correction once that was sent', async () => {
    const { navigation } = await renderLongShift(SENT_CORRECTION);

    await pressButton('View correction');

    expect(navigation.getCurrentRoute()?.name).toBe('CorrectionDetail');
  });
});
