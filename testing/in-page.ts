import type { Page } from '@playwright/test';
import type { ImperativeRouter } from 'expo-router';

/** The dev entry puts this on the window. */
declare const router: ImperativeRouter;

const QUIET_MS = 300;

/** Opens a screen over Home without reloading the page. */
export async function show(page: Page, url: string): Promise<void> {
  await page.evaluate(() => (router.canDismiss() ? router.dismissAll() : undefined));
  await settled(page, QUIET_MS / 3);
  await page.evaluate((href) => router.navigate(href), url);
  await settled(page);
}

/** Waits until the page has stopped changing. */
export function settled(page: Page, quietMs = QUIET_MS): Promise<void> {
  return page.evaluate(
    (wait) =>
      new Promise<void>((resolve) => {
        let timer = setTimeout(resolve, wait);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(() => resolve(observer.disconnect()), wait);
        });
        observer.observe(document.body, { subtree: true, childList: true, characterData: true });
      }),
    quietMs,
  );
}
