import { test as base, expect, type Page, type TestInfo } from '@playwright/test';
import { mkdirSync, readFileSync } from 'node:fs';
import { openBook, type Book, type BookOptions } from '../../testing/book';
import { TEST_NOW } from '../../testing/node-device';
import { makePortable } from '../../testing/portable';
import { untilIdle, watchDatabase } from './idle';

export { expect };

type Name = string | RegExp;

/** The app as a thumb meets it. Only what is visible on the top screen or sheet can be found. */
export class App {
  /** Every `tap` so far, for tests of a tap budget. */
  taps = 0;
  readonly errors: string[] = [];

  constructor(
    readonly page: Page,
    private readonly info: TestInfo,
  ) {
    page.on('pageerror', (error) => this.errors.push(error.message));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' &&
        this.errors.push(`${message.text()} ${message.location().url}`),
    );
    page.on('dialog', (dialog) => void dialog.accept());
  }

  /** Tabs that are not in front stay laid out, but inert. */
  get inFront() {
    return this.page.locator(':visible:not([inert] *)');
  }

  async open(path = '/') {
    await this.page.goto(path);
    await expect(this.page.getByRole('heading').and(this.inFront).first()).toBeVisible({
      timeout: 90_000,
    });
  }

  /** Builds a book through core and has the app start with it. Call it before `open`. */
  async seed<Result>(fill: (book: Book) => Promise<Result>, options: BookOptions = {}) {
    mkdirSync(this.info.outputDir, { recursive: true });
    const databasePath = this.info.outputPath('book.db');
    const book = await openBook({ ...options, databasePath });
    const result = await fill(book);
    await book.close();
    makePortable(databasePath);
    await this.startWith(databasePath);
    return result;
  }

  async startWith(databasePath: string) {
    await this.page.route('/starting-book', (route) => route.fulfill({ path: databasePath }));
    await this.page.addInitScript(() => localStorage.setItem('startingBook', '/starting-book'));
  }

  /** A button, tab, chip or switch by its whole name, or by a pattern. */
  control(name: Name, within: Pick<Page, 'getByRole'> = this.page) {
    const roles = ['button', 'tab', 'radio', 'switch', 'checkbox'] as const;
    return roles
      .map((role) => within.getByRole(role, { name, exact: true }))
      .reduce((any, next) => any.or(next))
      .and(this.inFront);
  }

  /** Taps each control in turn. Where a sheet and the screen behind both match, the sheet wins. */
  async tap(...names: Name[]) {
    for (const name of names) {
      await this.control(name).last().tap();
      await untilIdle(this.page);
      this.taps += 1;
    }
  }

  field(label: string) {
    return this.page
      .locator('input, textarea')
      .and(this.page.getByLabel(label, { exact: true }))
      .and(this.inFront)
      .last();
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  text(text: Name) {
    return this.page.getByText(text, { exact: true }).and(this.inFront);
  }

  async sees(...texts: Name[]) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  /** A label beside its value, as in a card of totals. */
  async seesFact(label: string, value: string) {
    const fact = this.page.getByRole('group', { name: `${label} ${value}`, exact: true });
    await expect(fact.and(this.inFront).first()).toBeVisible();
  }

  /** Taps a control that opens a picker, and chooses these files in it. */
  async pick(name: Name, ...files: { name: string; mimeType: string; buffer: Buffer }[]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(name);
    await (await chooser).setFiles(files);
  }

  /** Taps controls that end at the share sheet, and gives the file that was shared. */
  async shared(...names: Name[]) {
    const downloading = this.page.waitForEvent('download', { timeout: 90_000 });
    await this.tap(...names);
    const download = await downloading;
    return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
  }

  /** The links handed to other apps so far. */
  openedLinks(): Promise<string[]> {
    return this.page.evaluate('window.openedLinks');
  }
}

/** Every test starts at `TEST_NOW`, and fails if the app logs an error. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, provide, info) => {
    await page.clock.setSystemTime(new Date(TEST_NOW));
    await page.addInitScript(
      'window.openedLinks = []; window.open = (url) => void openedLinks.push(url)',
    );
    await watchDatabase(page);
    const app = new App(page, info);
    await provide(app);
    expect(app.errors).toEqual([]);
  },
});
