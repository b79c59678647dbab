import type { App } from './app';

interface Point {
  x: number;
  y: number;
}

const REST_MS = 200;

/** Puts one finger down, moves it through the points and lifts it, as the browser's own touch. */
export async function trace({ page }: App, [start, ...rest]: Point[]) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (const point of rest) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  // Lifted at speed, the finger makes a fling, and Chromium spends the next tap on stopping it.
  await page.waitForTimeout(REST_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Draws some loops on the signature pad, and underlines them. */
export async function sign(app: App) {
  const pad = await app.page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  if (!pad) throw new Error('The signature pad is not on screen');
  const at = (across: number, down: number) => ({
    x: pad.x + across * pad.width,
    y: pad.y + down * pad.height,
  });
  await trace(
    app,
    Array.from({ length: 30 }, (_, step) =>
      at(0.2 + step / 50 + Math.sin(step * 0.6) / 12, 0.45 + Math.cos(step * 0.6) / (4 + step / 6)),
    ),
  );
  await trace(app, [at(0.15, 0.74), at(0.5, 0.7), at(0.85, 0.68)]);
}
