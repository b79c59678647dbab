let last: Promise<unknown> = Promise.resolve();

/** Clean-up must not remove a file that a restore is counting on, so such work takes turns. */
export function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = last.then(work);
  last = result.catch(() => undefined);
  return result;
}
