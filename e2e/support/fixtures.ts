import path from 'node:path';

import { test as base, expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { ar } from '@/locales/ar';
import { en } from '@/locales/en';

import { SETTINGS_STORAGE_KEY, TOKEN_STORAGE_KEY } from '../../dev/simulation/storage-keys';
import type { SimulationSettings } from '../../dev/simulation/types';
import { findAccessibilityFaults } from './accessibility';
import type { User } from './accounts';
import { API_URL, PREVIEW_URL } from './environment';
import { findLayoutFaults } from './layout-faults';
import { saveScreen } from './screen-capture';
import { createTeam, type Team } from './team';

interface OpenAppOptions extends Partial<SimulationSettings> {
  /** Runs before the app loads, to intercept its first requests. */
  preparePage?: (page: Page) => Promise<unknown>;
}

export interface ProjectOptions extends Pick<SimulationSettings, 'fontScale'> {
  /** Has `captureScreen` run axe too. */
  isAccessibilityChecked: boolean;
}

interface Fixtures extends ProjectOptions {
  team: Team;
  /** Opens the app on a new phone, signed in as `user`, or signed out for null. */
  openApp: (user: User | null, options?: OpenAppOptions) => Promise<Page>;
  /** Translates into the project's language. */
  t: TFunction;
  /** Saves `screenshots/<spec file>/<name>.<project>.png`, and checks the screen for faults. */
  captureScreen: (page: Page, name: string) => Promise<void>;
}

function serialiseStore(name: string, version: number, state: object) {
  return { name, value: JSON.stringify({ state, version }) };
}

function buildStorageState(user: User | null, settings: Partial<SimulationSettings>) {
  const localStorage = [
    serialiseStore(SETTINGS_STORAGE_KEY, 0, {
      apiUrl: API_URL,
      locationAccess: 'granted',
      notificationAccess: 'granted',
      ...settings,
    }),
  ];
  if (user) {
    localStorage.push(serialiseStore('session', 1, { email: user.email }));
    localStorage.push({ name: TOKEN_STORAGE_KEY, value: user.token });
  }
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = base.extend<Fixtures>({
  fontScale: [1, { option: true }],
  isAccessibilityChecked: [false, { option: true }],

  team: async ({}, provide) => provide(await createTeam()),

  async openApp({ browser, fontScale }, provide, testInfo) {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (user, { preparePage, ...settings } = {}) => {
      const storageState = buildStorageState(user, { fontScale, ...settings });
      const context = await browser.newContext({ storageState });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await preparePage?.(page);
      await page.goto('/');
      return page;
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed()) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      }
      await page.context().close();
    }
    expect(uncaughtErrors.map((error) => error.stack || error.message)).toEqual([]);
  },

  async t({ locale }, provide) {
    const resources = { en: { translation: en }, ar: { translation: ar } };
    await provide(
      await createInstance().init({
        lng: locale,
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },

  async captureScreen({ isAccessibilityChecked }, provide, { file, project }) {
    const outputDirectory = path.join('screenshots', path.basename(file, '.spec.ts'));
    await provide(async (page, name) => {
      const basePath = path.join(outputDirectory, `${name}.${project.name}`);
      await saveScreen(page, basePath);
      const faults = await findLayoutFaults(page);
      if (isAccessibilityChecked) faults.push(...(await findAccessibilityFaults(page)));
      expect.soft(faults, basePath).toEqual([]);
    });
  },
});
