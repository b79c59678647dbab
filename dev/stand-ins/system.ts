const HOLD_MS = 300;

/** What a phone's system does by itself, and a browser must be told. */
export function behaveLikeAPhone(): void {
  // A finger that rests on a gesture detector belongs to it, and no longer scrolls the page.
  let heldFrom = Infinity;
  addEventListener('touchstart', ({ target, timeStamp }) => {
    const isOnDetector = target instanceof Element && target.closest('[style*="touch-action"]');
    heldFrom = isOnDetector ? timeStamp + HOLD_MS : Infinity;
  });
  addEventListener(
    'touchmove',
    (event) => event.cancelable && event.timeStamp > heldFrom && event.preventDefault(),
    { passive: false },
  );

  // A field that takes the keyboard moves clear of the footer.
  addEventListener('focusin', ({ target }) => {
    if (target instanceof Element && target.matches('input, textarea'))
      target.scrollIntoView({ block: 'nearest' });
  });
}
