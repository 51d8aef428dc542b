import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const GUTTER = 20;
const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab']
  .map((role) => `[role=${role}]`)
  .join();

/** Selects the app's displayed elements: not those of a covered screen or the simulation panel. */
function locateDisplayed(page: Page, selector: string) {
  return page.locator(
    `:is(#root, [aria-modal]) :is(${selector}):not([aria-hidden=true] *, [aria-hidden=true]):visible`,
  );
}

/** A word wider than the screen between its gutters fits no layout, and has to be split. */
function findSplitWords(page: Page) {
  return locateDisplayed(page, '[dir=auto]').evaluateAll(
    (elements, gutter) =>
      elements
        .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
        .flatMap((node) =>
          [...node.data.matchAll(/[\p{L}\p{M}\p{N}]+/gu)].flatMap(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const rects = [...range.getClientRects()];
            const isSplit = new Set(rects.map((rect) => rect.top)).size > 1;
            const wordWidth = rects.reduce((sum, rect) => sum + rect.width, 0);
            const canFit = wordWidth <= window.innerWidth - 2 * gutter;
            return isSplit && canFit ? [`"${word}" is split over lines in "${node.data}"`] : [];
          }),
        ),
    GUTTER,
  );
}

function findOverflowingText(page: Page) {
  return locateDisplayed(page, '[dir=auto]').evaluateAll((elements) =>
    elements.flatMap((element) => {
      const text = element.getBoundingClientRect();
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (getComputedStyle(parent).overflowX === 'auto') break;
        const { left, right, width } = parent.getBoundingClientRect();
        if (width > 0 && (text.left < left - 1 || text.right > right + 1)) {
          return [`"${element.textContent}" overflows its container`];
        }
      }
      return [];
    }),
  );
}

function findSmallTargets(page: Page) {
  return locateDisplayed(page, CONTROL_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements.flatMap((element) => {
        // A switch's target is the pressable row around it.
        const target = element.closest<HTMLElement>('[tabindex]') ?? (element as HTMLElement);
        const { offsetWidth, offsetHeight, ariaLabel, textContent } = target;
        return element.isConnected && Math.min(offsetWidth, offsetHeight) < minSize
          ? [`"${ariaLabel ?? textContent}" is a target of ${offsetWidth} x ${offsetHeight} pt`]
          : [];
      }),
    MIN_TARGET_SIZE,
  );
}

/** Describes each word split over lines, text wider than its container, and target under 44 pt. */
export async function findLayoutFaults(page: Page): Promise<string[]> {
  const checks = [findSplitWords, findOverflowingText, findSmallTargets];
  return (await Promise.all(checks.map((findFaults) => findFaults(page)))).flat();
}
