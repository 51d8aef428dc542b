import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_URL, PREVIEW_PORT, PREVIEW_URL, SERVER_ENVIRONMENT } from './e2e/support/environment';
import type { ProjectOptions } from './e2e/support/fixtures';

// The headless shell comes first: it does not render a browser's own interface for each page.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const command = CHROMIUM_NAMES.map((name) => `command -v ${name}`).join(' || ');
  try {
    return execSync(command, { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
}

const serverProcess = {
  cwd: 'server',
  env: SERVER_ENVIRONMENT,
  timeout: 300_000,
};

const SCREENSHOT_DIRECTORY = 'e2e/screenshots';

export default defineConfig<ProjectOptions>({
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    baseURL: PREVIEW_URL,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Hinting, which phones do not apply, spaces Inter's letters unevenly.
      args: ['--font-render-hinting=none'],
    },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'light', testDir: SCREENSHOT_DIRECTORY, use: { isAccessibilityChecked: true } },
    {
      name: 'dark',
      testDir: SCREENSHOT_DIRECTORY,
      use: { colorScheme: 'dark', isAccessibilityChecked: true },
    },
    { name: 'arabic', testDir: SCREENSHOT_DIRECTORY, use: { locale: 'ar-AE' } },
    {
      name: 'narrow',
      testDir: SCREENSHOT_DIRECTORY,
      use: { viewport: { width: 320, height: 680 } },
    },
    {
      name: 'large-text',
      testDir: SCREENSHOT_DIRECTORY,
      use: { viewport: { width: 430, height: 932 }, fontScale: 2 },
    },
    {
      name: 'narrow-large-text',
      testDir: SCREENSHOT_DIRECTORY,
      use: { viewport: { width: 320, height: 680 }, fontScale: 2 },
    },
  ],
  webServer: [
    {
      ...serverProcess,
      name: 'api',
      command: `.venv/bin/python -m dev.api ${process.env.E2E_KEEP_DATABASE ? '' : '--reset'}`,
      url: `${API_URL}/health`,
    },
    { ...serverProcess, name: 'worker', command: '.venv/bin/python -m dev.worker' },
    {
      name: 'preview',
      command: `serve dev/dist --listen tcp://127.0.0.1:${PREVIEW_PORT} --no-clipboard --no-compression`,
      env: { NO_UPDATE_CHECK: '1' },
      port: PREVIEW_PORT,
    },
  ],
});
