import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ApprovalStatus, ReceiptReadingRead } from '@/api/generated';

import { buildReceiptReading } from '../../test/builders/request';
import {
  API_URL,
  chooseFile,
  expect,
  getDemoUser,
  pickDateTime,
  pressButton,
  pressSheetButton,
  test,
  updateSimulation,
} from '../support';
import { holdRequests } from '../support/held-requests';
import { DOCTORS_NOTE, openRequestForm, openRequestsTab } from '../support/requests';

const READING = buildReceiptReading({
  merchant: 'Café Central',
  date: '2027-01-07',
  total: '42.50',
  currency: 'EUR',
});

function stubReading(page: Page, reading: ReceiptReadingRead) {
  return page.route(/\/receipt-readings/, (route) => route.fulfill({ json: reading }));
}

function waitForText(page: Page, text: string) {
  return expect(page.getByText(text, { exact: true })).toBeVisible();
}

function locateRequest(page: Page, t: TFunction, status: ApprovalStatus) {
  return page.getByRole('button', { name: t(`requests.status.${status}`) });
}

test('lists and details', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getDemoUser('worker'));
  for (const [kind, status] of [
    ['offsite', 'rejected'],
    ['leave', 'approved'],
    ['expense', 'pending'],
  ] as const) {
    await openRequestsTab(page, t, kind);
    await expect(locateRequest(page, t, status)).toBeVisible();
    await captureScreen(page, `list-${kind}`);
    await locateRequest(page, t, status).click();
    await expect(page.getByText(t('requests.progress.sent'))).toBeVisible();
    await captureScreen(page, `detail-${kind}`);
    await pressButton(page, t('common.back'));
  }
});

test('a pending request', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getDemoUser('worker'));
  await openRequestsTab(page, t, 'expense');
  await waitForText(page, t('requests.expense.pendingTotal'));
  await updateSimulation(page, { isOffline: true });
  await captureScreen(page, 'list-offline');

  await updateSimulation(page, { isOffline: false });
  await pressButton(page, t('requests.edit'));
  await waitForText(page, t('requests.receipt.idle'));
  await captureScreen(page, 'edit');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('requests.withdrawal.action'));
  await captureScreen(page, 'withdraw');
});

test('loading, failed and empty lists', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker);
  await page.route(`${API_URL}/offsite*`, () => {});
  await openRequestsTab(page, t, 'offsite');
  await captureScreen(page, 'list-loading');

  await page.route(`${API_URL}/expenses*`, (route) => route.abort());
  await openRequestsTab(page, t, 'expense');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'list-failed');

  await openRequestsTab(page, t, 'leave');
  await expect(page.getByText(t('requests.leave.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'list-empty');
});

test('off-site form', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker);
  await openRequestForm(page, t, 'offsite');
  await captureScreen(page, 'offsite-form');
  await pressButton(page, t('requests.form.send'));
  await captureScreen(page, 'offsite-errors');

  await page
    .getByRole('textbox', { name: t('requests.offsite.place') })
    .fill('Hospital Universitario Gregorio Marañón, outpatient wing');
  await page
    .getByRole('textbox', { name: t('requests.offsite.reason') })
    .fill('Covering the morning round for a colleague who is off sick.');
  await page.reload();
  await openRequestForm(page, t, 'offsite');
  await captureScreen(page, 'draft-restored');

  await updateSimulation(page, { isOffline: true });
  await pressButton(page, t('requests.form.send'));
  await captureScreen(page, 'form-offline');

  await updateSimulation(page, { isOffline: false });
  await pressButton(page, t('requests.form.send'));
  await expect(locateRequest(page, t, 'pending')).toBeVisible();
  await captureScreen(page, 'sent');

  await pressButton(page, t('requests.withdrawal.action'));
  await pressSheetButton(page, t('requests.withdrawal.confirm'));
  await locateRequest(page, t, 'withdrawn').click();
  await waitForText(page, t('requests.progress.withdrawn'));
  await expect(page.getByText(t('requests.withdrawal.done'))).not.toBeInViewport();
  await captureScreen(page, 'detail-withdrawn');
});

test('leave form', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker);
  await openRequestForm(page, t, 'leave');
  await captureScreen(page, 'leave-form');
  await pressButton(page, t('requests.form.send'));
  await captureScreen(page, 'leave-errors');

  await pressButton(page, t('requests.leave.startDate'));
  await pickDateTime(page, '2027-03-04');
  await pressButton(page, t('requests.leave.endDate'));
  await pickDateTime(page, '2027-03-09');
  await pressButton(page, t('requests.document.attach'));
  await captureScreen(page, 'document-sources');

  await chooseFile(page, t('requests.document.chooseFile'), DOCTORS_NOTE);
  await page.getByText(t('requests.document.attached')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'leave-filled');
});

test('uploading a receipt', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker);
  const failUpload = await holdRequests(page, `${API_URL}/files`);
  await openRequestForm(page, t, 'expense');
  await waitForText(page, t('requests.receipt.cameraHint'));
  await captureScreen(page, 'camera');

  await pressButton(page, t('requests.camera.takePhoto'));
  await waitForText(page, t('requests.upload.uploading'));
  await captureScreen(page, 'receipt-uploading');

  failUpload();
  await waitForText(page, t('requests.upload.failed'));
  await captureScreen(page, 'receipt-upload-failed');

  await updateSimulation(page, { isOffline: true });
  await waitForText(page, t('requests.upload.waiting'));
  await captureScreen(page, 'receipt-offline');
});

test('reading a receipt', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker);
  await stubReading(page, buildReceiptReading({ status: 'pending' }));
  await openRequestForm(page, t, 'expense');
  await pressButton(page, t('requests.camera.takePhoto'));
  await waitForText(page, t('requests.receipt.reading'));
  await captureScreen(page, 'receipt-reading');

  await stubReading(page, { ...READING, unsureFields: ['date'] });
  await waitForText(page, t('requests.receipt.read'));
  await captureScreen(page, 'receipt-read');

  await stubReading(page, { ...READING, unsureFields: ['total', 'currency', 'merchant', 'date'] });
  await pressButton(page, t('requests.receipt.retake'));
  await pressButton(page, t('requests.camera.takePhoto'));
  await waitForText(page, t('requests.receipt.read'));
  await captureScreen(page, 'receipt-unsure');
});

test('an unreadable receipt', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker);
  await stubReading(page, buildReceiptReading({ status: 'failed' }));
  await openRequestForm(page, t, 'expense');
  await pressButton(page, t('requests.camera.takePhoto'));
  await waitForText(page, t('requests.receipt.failed'));
  await captureScreen(page, 'receipt-failed');

  await pressButton(page, t('requests.form.send'));
  await captureScreen(page, 'expense-errors');

  await pressButton(page, t('requests.expense.currency'));
  await captureScreen(page, 'currencies');
});

test('camera denied', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker, { cameraAccess: 'denied' });
  await openRequestForm(page, t, 'expense');
  await expect(page.getByText(t('requests.camera.denied'))).toBeVisible();
  await captureScreen(page, 'camera-denied');
});
