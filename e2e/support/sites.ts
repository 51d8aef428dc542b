import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export async function openManageSection(page: Page, t: TFunction, section: 'sites' | 'team') {
  await page.getByRole('tab', { name: t('common.tabs.manage') }).click();
  await page.getByRole('tab', { name: t(`common.manage.${section}`) }).click();
}

/** Hands `content` to the document picker of the Import screen. */
export async function chooseCsvFile(
  page: Page,
  t: TFunction,
  name: string,
  content: string | Buffer,
) {
  const fileChooser = page.waitForEvent('filechooser');
  const buttonName = new RegExp(`${t('imports.chooseFile')}|${t('imports.chooseAgain')}`);
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Taps the map of the site form beside its pin. */
export async function tapBesidePin(page: Page, t: TFunction) {
  const radius = t('common.distance.metres', { metres: 100 });
  const map = page.getByRole('img', { name: t('sites.zone.map', { radius }) });
  // The layer that takes the tap lies over the labelled image.
  await map.click({ position: { x: 210, y: 80 }, force: true });
}
