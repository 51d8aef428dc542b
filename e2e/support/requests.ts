import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { OwnRequestKind } from '@/lib/requests/own-request';

import { pressButton } from './interactions';

export const LEAVE = { type: 'annual', startDate: '2027-03-08', endDate: '2027-03-12' } as const;

export const DOCTORS_NOTE = {
  name: 'doctors-note.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n'),
};

export async function openRequestsTab(page: Page, t: TFunction, kind: OwnRequestKind) {
  await page.getByRole('tab', { name: t('common.tabs.requests') }).click();
  await page.getByRole('tab', { name: t(`requests.${kind}.tab`) }).click();
}

export async function openRequestForm(page: Page, t: TFunction, kind: OwnRequestKind) {
  await openRequestsTab(page, t, kind);
  await pressButton(page, t(`requests.${kind}.newTitle`));
}
