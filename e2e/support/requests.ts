import type { Page } from '@playwright/test';

export const DOCTORS_NOTE = {
  name: 'doctors-note.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n'),
};

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

export async function chooseFile(page: Page, buttonName: string, file: typeof DOCTORS_NOTE) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}
