import { buildMe } from '@test/builders/account';
import { buildPage } from '@test/builders/page';
import { type ApiRoutes, buildApiError, failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render';
import { screen, userEvent } from '@testing-library/react-native';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  useCalendars: () => [{ timeZone: 'Asia/Calcutta', firstWeekday: 1 }],
}));

async function renderForm(routes: ApiRoutes = {}) {
  const phone = await renderApp({
    me: buildMe({ member: null, organisation: null }),
    routes: {
      'GET /time-zones': buildPage([
        { code: 'America/St_Johns', name: 'St. John’s, Canada', utcOffsetMin: -210 },
      ]),
      'POST /organisations': null,
      ...routes,
    },
  });
  await pressButton('Create an organisation');
  return phone;
}

async function submitForm({ name = 'Harbour Logistics' } = {}) {
  await userEvent.paste(screen.getByLabelText('Organisation name'), name);
  await userEvent.paste(screen.getByLabelText('Your name'), 'Maya Lindqvist');
  await pressButton('Create organisation');
}

test('the regional settings come from the phone', async () => {
  const { api } = await renderForm();

  await submitForm();

  expect(api.getRequests('POST /organisations')).toMatchObject([
    { body: { timeZone: 'Asia/Calcutta', weekStart: 7 } },
  ]);
});

test('another time zone can be chosen', async () => {
  const { api } = await renderForm();
  await pressButton('Time zone: Calcutta');
  await userEvent.press(await screen.findByRole('radio', { name: /UTC−3:30/ }));

  await submitForm();

  expect(api.getRequests('POST /organisations')).toMatchObject([
    { body: { timeZone: 'America/St_Johns' } },
  ]);
});

test('another first day of the week can be chosen', async () => {
  const { api } = await renderForm();
  await pressButton('Week starts on: Sunday');
  await userEvent.press(screen.getByRole('radio', { name: 'Saturday' }));

  await submitForm();

  expect(api.getRequests('POST /organisations')).toMatchObject([{ body: { weekStart: 6 } }]);
});

test('a blank name is refused', async () => {
  await renderForm();

  await submitForm({ name: '  ' });

  expect(await screen.findByText('Enter your organisation’s name.')).toBeOnTheScreen();
});

test('a failed submission keeps what was typed', async () => {
  await renderForm({ 'POST /organisations': failConnection });

  await submitForm();

  expect(await screen.findByText(/Can’t reach Shiftmark/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Organisation name')).toHaveDisplayValue('Harbour Logistics');
});

test('a time zone list that fails to load offers Retry', async () => {
  await renderForm({ 'GET /time-zones': buildApiError(503, 'unavailable', 'Unavailable.') });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
