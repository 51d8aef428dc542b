import { screen, userEvent } from '@testing-library/react-native';

import type { OrganisationRead } from '@/api/generated';
import { buildMe, buildMember, buildOrganisation } from '@test/builders/account';
import { buildPage } from '@test/builders/page';
import { API_URL } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { pickDateTime, type RenderOptions, renderScreen } from '@test/render';

function renderExport(options: RenderOptions = {}) {
  return renderScreen('Export', undefined, { role: 'manager', ...options });
}

function renderForOrganisation(overrides: Partial<OrganisationRead>) {
  const member = buildMember({ role: 'manager' });
  return renderExport({ me: buildMe({ member, organisation: buildOrganisation(overrides) }) });
}

function pressExport() {
  return pressButton('Export as CSV');
}

test('the chosen report and preset are downloaded with the session token', async () => {
  const { adapters } = await renderExport();

  await userEvent.press(screen.getByRole('radio', { name: 'This week' }));
  await userEvent.press(screen.getByRole('radio', { name: /^Shifts/ }));
  await pressExport();

  expect(adapters.files.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      url: `${API_URL}/exports/shifts?from=2027-01-04&to=2027-01-10`,
      headers: expect.objectContaining({ Authorization: 'Bearer session-token' }),
    }),
  );
});

test('the totals of last month are shared by default', async () => {
  const { adapters } = await renderExport();

  await pressExport();

  expect(adapters.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'shiftmark-totals-2026-12-01-to-2026-12-31.csv' }),
  );
});

test('presets follow the date in the time zone of the organisation', async () => {
  await renderExport({ now: '2027-01-31T23:30:00Z' });

  expect(screen.getByText('31 Jan 2027')).toBeOnTheScreen();
});

test('picking a day deselects the preset', async () => {
  await renderExport();

  await pressButton(/First day/);
  await pickDateTime('2026-12-15');

  expect(screen.getByRole('radio', { name: 'Last month' })).not.toBeChecked();
});

test.each([
  ['2026-12-31', 'This period is locked'],
  ['2026-12-30', 'This period isn’t locked'],
])('with a lock through %s December shows “%s”', async (lockedThrough, expectedText) => {
  await renderForOrganisation({ lockedThrough });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a failed download is reported and nothing is shared', async () => {
  const { adapters } = await renderExport();
  jest.mocked(adapters.files.downloadFile).mockRejectedValue(new Error('Connection reset'));

  await pressExport();

  expect(await screen.findByText(/Couldn’t export/)).toBeOnTheScreen();
  expect(adapters.files.shareFile).not.toHaveBeenCalled();
});

test('an organisation created this month starts on This month', async () => {
  await renderForOrganisation({ createdAt: '2027-01-04T08:00:00Z' });

  expect(screen.getByRole('radio', { name: 'This month' })).toBeChecked();
});

test('an unlocked period opens the period lock on its last day', async () => {
  await renderExport({
    routes: { 'GET /period-lock/unresolved': { ...buildPage([]), totalCount: 0 } },
  });
  await userEvent.press(screen.getByRole('radio', { name: 'Last week' }));

  await pressButton(/isn’t locked/);

  expect(await screen.findByText('Lock through 3 Jan 2027')).toBeOnTheScreen();
});
