import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { chooseFile, pressButton, pressSheetButton } from './interactions';

export async function openManageSection(
  page: Page,
  t: TFunction,
  section: 'approvals' | 'team' | 'sites',
) {
  await page.getByRole('tab', { name: t('common.tabs.manage') }).click();
  await page.getByRole('tab', { name: t(`common.manage.${section}`) }).click();
}

export async function openTeamMenuItem(
  page: Page,
  t: TFunction,
  item: 'export' | 'periodLock' | 'import' | 'formerMembers',
) {
  await openManageSection(page, t, 'team');
  await pressButton(page, t('team.menu.title'));
  await pressSheetButton(page, t(`team.menu.${item}Hint`));
}

/** Presses the card of a site with Wi-Fi. Its chip tells it from the site's button on Clock. */
export function openSiteForm(page: Page, t: TFunction, siteName = 'Riverside Depot') {
  return pressButton(page, new RegExp(`${siteName}.*${t('sites.wifi.chip')}`));
}

/** Hands `content` to the document picker of the Import screen. */
export function chooseCsvFile(page: Page, t: TFunction, name: string, content: string | Buffer) {
  const buttonName = new RegExp(`${t('imports.chooseFile')}|${t('imports.chooseAgain')}`);
  return chooseFile(page, buttonName, { name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Taps the map of the site form beside its pin. */
export async function tapBesidePin(page: Page, t: TFunction) {
  const radius = t('common.distance.metres', { metres: 100 });
  const map = page.getByRole('img', { name: t('sites.zone.map', { radius }) });
  const width = await map.evaluate((element) => element.clientWidth);
  // The layer that takes the tap lies over the labelled image.
  await map.click({ position: { x: width / 2 + 30, y: 80 }, force: true });
}
