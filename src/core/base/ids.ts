const SLOTS_PER_MILLISECOND = 4096n;

/**
 * Makes version 7 UUIDs that sort in the order they were made. Lists use the id to break ties,
 * and new rows land together at the end of each index.
 */
export function createIdSource(now: () => Date, randomUuid: () => string): () => string {
  let last = 0n;
  return () => {
    const firstSlot = BigInt(now().getTime()) * SLOTS_PER_MILLISECOND;
    last = firstSlot > last ? firstSlot : last + 1n;
    const hex = last.toString(16).padStart(15, '0');
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-7${hex.slice(12)}${randomUuid().slice(18)}`;
  };
}
