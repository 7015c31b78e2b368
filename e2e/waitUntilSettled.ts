import type { Page } from '@playwright/test';

/** Resolves when the spinner's visibility equals isLoading and the document has not changed for 300 ms. */
export async function waitUntilSettled(page: Page, { isLoading } = { isLoading: false }) {
  const spinner = page.getByRole('progressbar', { name: 'Loading' }).first();
  do {
    await spinner.waitFor({ state: isLoading ? 'visible' : 'hidden' });
    await waitUntilUnchanged(page);
  } while ((await spinner.isVisible()) !== isLoading);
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
