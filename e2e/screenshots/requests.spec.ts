import type { Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { OwnRequestKind } from '@/lib/requests/own-request';

import { buildReceiptReading } from '../../test/builders/request';
import {
  API_URL,
  chooseFile,
  expect,
  getDemoUser,
  pickDateTime,
  pressButton,
  test,
  updateSimulation,
} from '../support';
import { DOCTORS_NOTE } from '../support/requests';

async function openTab(page: Page, t: TFunction, kind: OwnRequestKind) {
  await page.getByRole('tab', { name: t('common.tabs.requests') }).click();
  await page.getByRole('tab', { name: t(`requests.${kind}.tab`) }).click();
}

async function openForm(page: Page, t: TFunction, kind: OwnRequestKind) {
  await openTab(page, t, kind);
  await pressButton(page, t(`requests.${kind}.newTitle`));
}

function findStatus(page: Page, t: TFunction, status: 'pending' | 'approved' | 'rejected') {
  return page.getByRole('button', { name: t(`requests.status.${status}`) });
}

test('lists and details', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getDemoUser('worker'));
  for (const [kind, status] of [
    ['offsite', 'rejected'],
    ['leave', 'approved'],
    ['expense', 'pending'],
  ] as const) {
    await openTab(page, t, kind);
    await expect(findStatus(page, t, status)).toBeVisible();
    await captureScreen(page, `list-${kind}`);
    await findStatus(page, t, status).click();
    await expect(page.getByText(t('requests.progress.sent'))).toBeVisible();
    await captureScreen(page, `detail-${kind}`);
    await pressButton(page, t('common.back'));
  }

  await pressButton(page, t('requests.edit'));
  await expect(page.getByText(t('requests.receipt.idle'))).toBeVisible();
  await captureScreen(page, 'edit');
  await pressButton(page, t('common.back'));
  await updateSimulation(page, { isOffline: true });
  await captureScreen(page, 'list-offline');
  await pressButton(page, t('requests.withdrawal.action'));
  await captureScreen(page, 'withdraw');
});

test('loading, failed and empty lists', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker);
  await page.route(`${API_URL}/offsite*`, () => {});
  await openTab(page, t, 'offsite');
  await captureScreen(page, 'list-loading');

  await page.route(`${API_URL}/expenses*`, (route) => route.abort());
  await openTab(page, t, 'expense');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'list-failed');

  await openTab(page, t, 'leave');
  await expect(page.getByText(t('requests.leave.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'list-empty');
});

test('off-site form', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker);
  await openForm(page, t, 'offsite');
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
  await openForm(page, t, 'offsite');
  await captureScreen(page, 'draft-restored');

  await updateSimulation(page, { isOffline: true });
  await pressButton(page, t('requests.form.send'));
  await captureScreen(page, 'form-offline');

  await updateSimulation(page, { isOffline: false });
  await pressButton(page, t('requests.form.send'));
  await expect(findStatus(page, t, 'pending')).toBeVisible();
  await captureScreen(page, 'sent');
});

test('leave form', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker);
  await openForm(page, t, 'leave');
  await captureScreen(page, 'leave-form');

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

test('expense form', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker);
  let reading = buildReceiptReading({ status: 'pending' });
  await page.route(/\/receipt-readings/, (route) => route.fulfill({ json: reading }));
  const heldUpload = new Promise<Route>((resolve) => {
    void page.route(`${API_URL}/files`, resolve, { times: 1 });
  });

  async function captureState(text: string, name: string) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
    await captureScreen(page, name);
  }

  await openForm(page, t, 'expense');
  await captureState(t('requests.receipt.cameraHint'), 'camera');
  await pressButton(page, t('requests.camera.takePhoto'));
  await captureState(t('requests.upload.uploading'), 'receipt-uploading');
  await (await heldUpload).abort();
  await captureState(t('requests.upload.failed'), 'receipt-upload-failed');
  await pressButton(page, t('common.retry'));
  await captureState(t('requests.receipt.reading'), 'receipt-reading');

  reading = buildReceiptReading({
    merchant: 'Café Central',
    date: '2027-01-07',
    total: '42.50',
    currency: 'EUR',
    unsureFields: ['date'],
  });
  await captureState(t('requests.receipt.read'), 'receipt-read');

  for (const [name, status, changes] of [
    ['receipt-unsure', 'read', { unsureFields: ['total', 'currency', 'merchant', 'date'] }],
    ['receipt-failed', 'failed', buildReceiptReading({ status: 'failed' })],
  ] satisfies [string, 'read' | 'failed', Partial<typeof reading>][]) {
    reading = { ...reading, ...changes };
    await pressButton(page, t('requests.receipt.retake'));
    await pressButton(page, t('requests.camera.takePhoto'));
    await captureState(t(`requests.receipt.${status}`), name);
  }
  await pressButton(page, t('requests.form.send'));
  await captureScreen(page, 'expense-errors');
});

test('camera denied', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker, { cameraAccess: 'denied' });
  await openForm(page, t, 'expense');
  await expect(page.getByText(t('requests.camera.denied'))).toBeVisible();
  await captureScreen(page, 'camera-denied');
});
