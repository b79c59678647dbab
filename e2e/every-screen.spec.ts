import AxeBuilder from '@axe-core/playwright';
import { sampleBook } from '../bench/sample/cache';
import { show } from '../testing/in-page';
import { screensOf } from '../testing/screens';
import { expect, test } from './support/app';

async function faultsOn(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id} ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );

  const misfits = await page.evaluate(() => {
    const scrollsSideways = (element) =>
      element &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll(':is([dir], [role], input):not([inert] *)')].flatMap(
      (element) => {
        const { right, width, height } = element.getBoundingClientRect();
        const isControl = element.matches(
          'input, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]',
        );
        const what = element.ariaLabel ?? element.textContent;
        if (width > 0 && isControl && Math.min(width, height) < 40)
          return `too small to tap: ${what}`;
        return right > innerWidth + 1 && !scrollsSideways(element) ? `off the edge: ${what}` : [];
      },
    );
  });
  return [...serious, ...misfits].map((fault) => `${name}: ${fault}`);
}

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 320],
]) {
  test.describe(`in ${colorScheme} at ${width} points`, () => {
    test.use({ colorScheme, viewport: { width, height: 844 } });

    test('every screen fits, and has no serious accessibility fault', async ({ app, page }) => {
      test.setTimeout(900_000);
      const book = await sampleBook('demo', 1);
      await app.startWith(book);
      await app.open();
      const faults = [];
      for (const [name, url] of Object.entries(screensOf(book))) {
        await show(page, url);
        await expect(
          page.getByRole('heading', { name: /\w/ }).and(app.inFront).first(),
        ).toBeVisible();
        faults.push(...(await faultsOn(page, name)));
      }
      expect(faults).toEqual([]);
    });

    test('so do onboarding and each kind of sheet', async ({ app, page }) => {
      const faults = [];
      await app.open();
      await app.fill({ 'Business name': 'Sample Plumbing' });
      for (const taps of [
        ['More'],
        [/^Currency/],
        ['Close', 'Save and start', 'New'],
        ['Job', /^Date/],
        ['Close', /^Time/],
      ]) {
        await app.tap(...taps);
        faults.push(...(await faultsOn(page, String(taps.at(-1)))));
      }
      expect(faults).toEqual([]);
    });
  });
}
