import type { Page } from '@playwright/test';

/** Leaves requests for `url` unanswered until the returned function makes all of them fail. */
export async function holdRequests(page: Page, url: string) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => {
    failRequests = resolve;
  });
  await page.route(url, (route) => failure.then(() => route.abort()));
  return failRequests;
}
