import { buildOffsiteRequest } from '@test/builders/request';
import { type ApiAnswer, buildApiError, failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { pickDateTime, renderScreen } from '@test/render';
import { act, screen, userEvent } from '@testing-library/react-native';

import type { OffsiteRequestCreate } from '@/api/generated';

async function fillForm() {
  await userEvent.paste(await screen.findByLabelText('Place'), 'North Clinic');
  await userEvent.paste(screen.getByLabelText('Reason'), 'Covering for a colleague');
}

async function openFilledForm(answer: ApiAnswer = buildOffsiteRequest()) {
  const phone = await renderScreen('OffsiteForm', {}, { routes: { 'POST /offsite': answer } });
  await fillForm();
  return {
    ...phone,
    getSentBodies: () =>
      phone.api.getRequests('POST /offsite').map(({ body }) => body as OffsiteRequestCreate),
    reopenForm: () => act(async () => phone.navigation.navigate('OffsiteForm', {})),
  };
}

test('the form sends what was entered', async () => {
  const { getSentBodies } = await openFilledForm();
  await pressButton(/^Date:/);
  await pickDateTime('2027-03-08');

  await pressButton('Send for approval');

  expect(getSentBodies()).toMatchObject([
    {
      date: '2027-03-08',
      fromTime: '09:00',
      toTime: '17:00',
      place: 'North Clinic',
      reason: 'Covering for a colleague',
    },
  ]);
});

test('a sent form closes', async () => {
  const { navigation } = await openFilledForm();

  await pressButton('Send for approval');

  expect(navigation.getCurrentRoute()?.name).toBe('Clock');
});

test('a punch prefills the date and window in the organisation’s time zone', async () => {
  await renderScreen('OffsiteForm', { punchAt: '2027-01-04T23:40:00Z' });

  expect(await screen.findByRole('button', { name: 'Date: 5 January 2027' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'From: 00:00' })).toBeOnTheScreen();
});

test('a reason under 10 characters is refused in place', async () => {
  await openFilledForm();
  await userEvent.paste(screen.getByLabelText('Reason'), 'Meeting     ');

  await pressButton('Send for approval');

  expect(await screen.findByText('Give a reason of at least 10 characters.')).toBeOnTheScreen();
});

test('an end that is not after the start is refused in place', async () => {
  await openFilledForm();
  await pressButton(/^To:/);
  await pickDateTime('09:00');

  await pressButton('Send for approval');

  expect(await screen.findByText('Choose a time after the start.')).toBeOnTheScreen();
});

test('an earlier start clears the error of the end', async () => {
  await openFilledForm();
  await pressButton(/^To:/);
  await pickDateTime('09:00');
  await pressButton('Send for approval');
  await screen.findByText('Choose a time after the start.');

  await pressButton(/^From:/);
  await pickDateTime('08:00');

  expect(screen.queryByText('Choose a time after the start.')).toBeNull();
});

test('a field error from the server is shown', async () => {
  await openFilledForm(
    buildApiError(422, 'invalid_input', 'Check it.', { date: 'Too far ahead.' }),
  );

  await pressButton('Send for approval');

  expect(await screen.findByText('Too far ahead.')).toBeOnTheScreen();
});

test('a failed send is restored as a draft', async () => {
  const { reopenForm } = await openFilledForm(failConnection);
  await pressButton('Send for approval');
  await pressButton('Back');

  await reopenForm();

  expect(await screen.findByText('Draft restored')).toBeOnTheScreen();
  expect(screen.getByLabelText('Place')).toHaveDisplayValue('North Clinic');
});

test('discarding a draft empties the form', async () => {
  const { reopenForm } = await openFilledForm();
  await pressButton('Back');
  await reopenForm();

  await pressButton('Discard draft');

  expect(screen.getByLabelText('Place')).toHaveDisplayValue('');
});

test('a sent request leaves no draft', async () => {
  const { reopenForm } = await openFilledForm();
  await pressButton('Send for approval');

  await reopenForm();

  expect(await screen.findByLabelText('Place')).toHaveDisplayValue('');
});

test('a repeated send has the same local id', async () => {
  const { getSentBodies } = await openFilledForm(failConnection);

  await pressButton('Send for approval');
  await pressButton('Send for approval');

  const [first, second] = getSentBodies();
  expect(first?.localId).toEqual(expect.any(String));
  expect(second?.localId).toBe(first?.localId);
});

test('a restored draft is sent with the local id of its failed send', async () => {
  const { getSentBodies, reopenForm } = await openFilledForm(failConnection);
  await pressButton('Send for approval');
  await pressButton('Back');
  await reopenForm();

  await pressButton('Send for approval');

  const [first, second] = getSentBodies();
  expect(second).toMatchObject({ localId: first?.localId });
});

test('the same values get a new local id after a successful send', async () => {
  const { getSentBodies, reopenForm } = await openFilledForm();
  await pressButton('Send for approval');
  await reopenForm();
  await fillForm();

  await pressButton('Send for approval');

  expect(new Set(getSentBodies().map(({ localId }) => localId)).size).toBe(2);
});

test('a send with changed values has a new local id', async () => {
  const { getSentBodies } = await openFilledForm(failConnection);
  await pressButton('Send for approval');
  await userEvent.paste(screen.getByLabelText('Place'), 'South Clinic');

  await pressButton('Send for approval');

  expect(new Set(getSentBodies().map(({ localId }) => localId)).size).toBe(2);
});

test('the form says that it keeps a draft while offline', async () => {
  await renderScreen('OffsiteForm', {}, { isOnline: false });

  expect(await screen.findByText(/kept as a draft/)).toBeOnTheScreen();
});

test('an edit is saved to its request', async () => {
  const offsite = buildOffsiteRequest({ toTime: '13:00' });
  const { api } = await renderScreen(
    'OffsiteForm',
    { requestId: 'request-1' },
    { routes: { 'GET /offsite/{id}': offsite, 'PATCH /offsite/{id}': offsite } },
  );
  await userEvent.paste(await screen.findByLabelText('Place'), 'South Clinic');

  await pressButton('Save changes');

  expect(api.getRequests('PATCH /offsite/request-1')).toMatchObject([
    { body: { place: 'South Clinic', toTime: '13:00' } },
  ]);
});
