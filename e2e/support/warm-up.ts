import type { FullConfig } from '@playwright/test';

/** Has the dev server build the bundle once, so that no test waits for it. */
export default async function warmUp({ webServer }: FullConfig) {
  const origin = webServer?.url ?? '';
  const page = await (await fetch(origin)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1] ?? '';
  const bundle = await fetch(origin + script.replaceAll('&amp;', '&'));
  const text = await bundle.text();
  if (!bundle.ok) throw new Error(text);
}
