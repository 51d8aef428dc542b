// Renders each SVG in assets/icons to the PNG beside it, which app.config.ts refers to.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

const ICON_DIRECTORY = 'assets/icons';

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath });
const page = await browser.newPage();

for (const name of readdirSync(ICON_DIRECTORY).filter((entry) => entry.endsWith('.svg'))) {
  const sourcePath = path.join(ICON_DIRECTORY, name);
  await page.setContent(readFileSync(sourcePath, 'utf8'));
  await page
    .locator('svg')
    .screenshot({ path: sourcePath.replace(/svg$/, 'png'), omitBackground: true });
}

await browser.close();
