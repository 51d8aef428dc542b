import type { ElementHandle, Page } from '@playwright/test';

const TRANSITION_DURATION_MS = 600;
const LIST_RENDER_DURATION_MS = 200;
const MIN_SCROLL_DISTANCE = 60;

function saveScreenshot(page: Page, path: string) {
  return page.screenshot({ path, style: '[popovertarget] { display: none }' });
}

/** Returns the frontmost scroll view that has content below its visible part. */
function findScrollView(page: Page) {
  return page.evaluateHandle(
    (minDistance) =>
      [...document.querySelectorAll('#root div')].findLast((element) => {
        const { scrollHeight, scrollTop, clientHeight } = element;
        if (scrollHeight - scrollTop - clientHeight < minDistance) return false;
        const { x, y, width, height } = element.getBoundingClientRect();
        const frontElement = document.elementFromPoint(x + width / 2, y + height / 2);
        return getComputedStyle(element).overflowY === 'auto' && element.contains(frontElement);
      }),
    MIN_SCROLL_DISTANCE,
  );
}

/** Scrolls repeatedly, because a virtualised list grows as it measures its rows. */
async function scrollToEnd(page: Page, scrollView: ElementHandle<Element>) {
  const scrollOnce = () =>
    scrollView.evaluate((element) => {
      const previousTop = element.scrollTop;
      element.scrollTop = element.scrollHeight;
      return element.scrollTop - previousTop;
    });
  while ((await scrollOnce()) >= 1) {
    await page.waitForTimeout(LIST_RENDER_DURATION_MS);
  }
}

/** Saves `<basePath>.png`. A screen that scrolls adds `.end.png`, and a long one `.middle.png`. */
export async function saveScreen(page: Page, basePath: string) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await saveScreenshot(page, `${basePath}.png`);

  const scrollView = (await findScrollView(page)).asElement();
  if (!scrollView) return;
  const getTop = () => scrollView.evaluate((element) => element.scrollTop);
  const scrollTo = (top: number) =>
    scrollView.evaluate((element, y) => (element.scrollTop = y), top);
  const initialTop = await getTop();
  await scrollToEnd(page, scrollView);
  await saveScreenshot(page, `${basePath}.end.png`);

  const distance = (await getTop()) - initialTop;
  if (distance > (await scrollView.evaluate((element) => element.clientHeight))) {
    await scrollTo(initialTop + distance / 2);
    await page.waitForTimeout(LIST_RENDER_DURATION_MS);
    await saveScreenshot(page, `${basePath}.middle.png`);
  }
  await scrollTo(initialTop);
}
