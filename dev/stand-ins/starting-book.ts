/**
 * A database for a new install to begin with. The demo, the screen benchmark and browser tests
 * name one; `npm run dev` does not, and starts empty.
 */
export async function fetchStartingBook(): Promise<Uint8Array | null> {
  const url = localStorage.getItem('startingBook');
  return url ? new Uint8Array(await (await fetch(url)).arrayBuffer()) : null;
}
