import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

type ButtonName = string | RegExp;

/** Presses the first button in `scope` whose name contains `name`. */
export function pressButton(scope: Page | Locator, name: ButtonName) {
  return scope.getByRole('button', { name }).first().click();
}

export function pressSheetButton(page: Page, name: ButtonName) {
  return pressButton(page.getByRole('dialog'), name);
}

/** Presses a button that opens a picker, and picks `file`. */
export async function chooseFile(
  page: Page,
  buttonName: ButtonName,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Presses a button that shares a text file, and returns the file's content. */
export async function downloadText(page: Page, buttonName: ButtonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}
