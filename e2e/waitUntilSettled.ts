import type { Page } from '@playwright/test';

/** Resolves when nothing is loading and the document has not changed for 300 ms. */
export async function waitUntilSettled(page: Page) {
  const spinner = page.getByRole('progressbar', { name: 'Loading' }).first();
  do {
    await spinner.waitFor({ state: 'hidden' });
    await waitUntilUnchanged(page);
  } while (await spinner.isVisible());
}

function waitUntilUnchanged(page: Page) {
  return page.evaluate(
    (idleMs) =>
      new Promise<void>((resolve) => {
        const finishWaiting = () => resolve(observer.disconnect());
        let timer = setTimeout(finishWaiting, idleMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(finishWaiting, idleMs);
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
      }),
    300,
  );
}
