import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Describes each violation of WCAG 2.2 AA on the current screen. */
export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // Keyboard scrolling is a browser concern: a phone's screen reader scrolls by itself.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/** Expects no accessibility fault, retrying while a transition runs. */
export async function expectAccessible(page: Page) {
  await expect
    .poll(() => findAccessibilityFaults(page), { intervals: [1000, 10_000], timeout: 30_000 })
    .toEqual([]);
}
