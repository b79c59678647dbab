/** `npm run demo` sets this to the day that its book is dated around. */
const demoDay = process.env.EXPO_PUBLIC_DEMO;

/** Begins every storage name, so that a demo never touches the records of `npm run dev`. */
export const STORAGE_PREFIX = demoDay ? 'demo-' : '';

/**
 * A database to begin with, for a new install or a demo that is a day old. Browser tests and the
 * screen benchmark name one too. `npm run dev` does not, and starts empty.
 */
export async function fetchStartingBook(isNew: boolean): Promise<Uint8Array | null> {
  const isStaleDemo = demoDay && localStorage.getItem('demoDay') !== demoDay;
  const url = demoDay ? '/demo.db' : localStorage.getItem('startingBook');
  if (!url || !(isNew || isStaleDemo)) return null;
  const book = await (await fetch(url)).arrayBuffer();
  if (demoDay) localStorage.setItem('demoDay', demoDay);
  return new Uint8Array(book);
}
