import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { sampleBook } from '../bench/sample/cache';
import { buildForBrowser, openProduction } from '../bench/screens/production';
import { show } from '../testing/in-page';
import { screensOf } from '../testing/screens';

/** With no options, redraws the manual's pictures from the demo book. */

const IN_THE_MANUAL = 'home|pipeline|customer|jobs|job|work-report|invoice|preview|sales-report';

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: `^(${IN_THE_MANUAL})$` },
    out: { type: 'string', default: 'docs/images' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    dark: { type: 'boolean' },
    'skip-build': { type: 'boolean' },
  },
});

async function main() {
  if (!options['skip-build']) buildForBrowser();
  const book = await sampleBook('demo', 1);
  const screens = Object.entries(screensOf(book)).filter(([name]) =>
    new RegExp(options.only).test(name),
  );
  const { page, close } = await openProduction(book, { scale: 1.5 });
  await page.setViewportSize({ width: Number(options.width), height: Number(options.height) });
  await page.emulateMedia({ colorScheme: options.dark ? 'dark' : 'light' });

  mkdirSync(options.out, { recursive: true });
  for (const [name, url] of screens) {
    await show(page, url);
    await page.screenshot({ path: `${options.out}/${name}.png` });
  }
  await close();
}

void main();
