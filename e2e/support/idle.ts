import type { Page } from '@playwright/test';

/** Counts the requests to SQLite's worker, and its answers. Call it before the page loads. */
export function watchDatabase(page: Page) {
  return page.addInitScript(`window.sqlite = { sent: 0, answered: 0 };
    window.Worker = class extends Worker {
      constructor(...parts) {
        super(...parts);
        this.addEventListener('message', ({ data }) => 'id' in data && sqlite.answered++);
      }
      postMessage(message, ...rest) {
        if ('id' in message) sqlite.sent++;
        super.postMessage(message, ...rest);
      }
    }`);
}

/**
 * Waits until the database has answered and nothing is left to draw. Sooner than that, the next
 * tap could find a control of the same name on the screen that is leaving.
 */
export function untilIdle(page: Page) {
  return page.evaluate(`(async () => {
    for (let quiet = 0; quiet < 2; ) {
      const { sent, answered } = sqlite;
      await scheduler.postTask(() => {}, { priority: 'background', delay: 10 });
      quiet = sqlite.sent === sent && answered >= sent ? quiet + 1 : 0;
    }
  })()`);
}
