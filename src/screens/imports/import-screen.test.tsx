import { screen, userEvent } from '@testing-library/react-native';

import type { ImportResult } from '@/api/generated';
import { type ApiAnswer, buildApiError, failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

const ROUTE = 'POST /imports/{kind}';
const FILE = { uri: 'file:///cache/team.csv', name: 'team.csv', mimeType: 'text/csv' };
const EMPTY_RESULT: ImportResult = {
  createdCount: 0,
  updatedCount: 0,
  unchangedCount: 0,
  errorCount: 0,
  errors: [],
  changes: [],
  ignoredColumns: [],
};
const ONE_NEW_ROW: ImportResult = {
  ...EMPTY_RESULT,
  createdCount: 1,
  changes: [{ row: 2, isNew: true, name: 'Ana Ruiz', detail: 'ana@example.com' }],
};
const ONE_INVALID_ROW: ImportResult = {
  ...EMPTY_RESULT,
  errorCount: 1,
  errors: [{ row: 4, message: 'There is no site called “Moon Base”.' }],
};

async function renderImport(answer: ApiAnswer, sizeBytes = 100) {
  const phone = await renderScreen(
    'Import',
    { kind: 'members' },
    { role: 'manager', routes: { [ROUTE]: answer } },
  );
  jest.mocked(phone.adapters.files.pickDocument).mockResolvedValue({ ...FILE, sizeBytes });
  return phone;
}

async function previewFile(answer: ApiAnswer, sizeBytes?: number) {
  const phone = await renderImport(answer, sizeBytes);
  await pressButton('Choose a CSV file');
  return phone;
}

test('choosing a file previews it in a dry run', async () => {
  const { api } = await previewFile(ONE_NEW_ROW);

  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
  expect(api.getRequests(ROUTE).map(({ query }) => query)).toEqual([{ dryRun: 'true' }]);
});

test('confirming the preview imports the file', async () => {
  const { api } = await previewFile(ONE_NEW_ROW);

  await pressButton('Import 1 person');

  expect(await screen.findByText('Imported: 1 new, 0 changed')).toBeOnTheScreen();
  expect(api.getRequests(ROUTE)[1]?.query).toEqual({ dryRun: 'false' });
});

test('the Sites tab sends the file to the site import', async () => {
  const { api } = await renderImport(ONE_NEW_ROW);

  await userEvent.press(screen.getByRole('tab', { name: 'Sites' }));
  await pressButton('Choose a CSV file');

  expect(api.getRequests(ROUTE)[0]?.path).toBe('/imports/sites');
});

test('invalid rows are listed and cannot be imported', async () => {
  await previewFile(ONE_INVALID_ROW);

  expect(await screen.findByText('Row 4')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).not.toBeOnTheScreen();
});

test('errors beyond those listed are counted', async () => {
  await previewFile({ ...ONE_INVALID_ROW, errorCount: 150 });

  expect(await screen.findByText('and 149 more')).toBeOnTheScreen();
});

test('a row that became invalid after the preview is shown instead of success', async () => {
  const { api } = await previewFile(ONE_NEW_ROW);
  api.setRoutes({ [ROUTE]: ONE_INVALID_ROW });

  await pressButton('Import 1 person');

  expect(await screen.findByText('1 row needs fixing')).toBeOnTheScreen();
});

test('a failed import keeps the preview for another try', async () => {
  const { api } = await previewFile(ONE_NEW_ROW);
  api.setRoutes({ [ROUTE]: failConnection });

  await pressButton('Import 1 person');

  expect(await screen.findByText(/Can’t reach Shiftmark/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 person' })).toBeEnabled();
});

test('skipped columns are named', async () => {
  await previewFile({ ...ONE_NEW_ROW, ignoredColumns: ['Staff no', 'Phone'] });

  expect(await screen.findByText('Staff no, Phone')).toBeOnTheScreen();
});

test('a file that was imported before has nothing to import', async () => {
  await previewFile({ ...EMPTY_RESULT, unchangedCount: 3 });

  expect(await screen.findByText(/already in Shiftmark/)).toBeOnTheScreen();
});

test('a refused file shows the message of the server', async () => {
  await previewFile(buildApiError(422, 'undecodable_file', 'This file isn’t UTF-8 text.'));

  expect(await screen.findByText('This file isn’t UTF-8 text.')).toBeOnTheScreen();
});

test('a file over 5 MB is refused without an upload', async () => {
  const { api } = await previewFile(ONE_NEW_ROW, 5 * 1024 * 1024 + 1);

  expect(await screen.findByText(/over 5 MB/)).toBeOnTheScreen();
  expect(api.getRequests(ROUTE)).toEqual([]);
});
