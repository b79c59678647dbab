import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createIdSource } from './ids';

test('ids are UUIDs in the order made, even when the clock stands still or goes back', () => {
  let time = Date.parse('2045-01-01');
  const newId = createIdSource(() => new Date(time), randomUUID);
  const ids = Array.from({ length: 5000 }, newId);
  time -= 1000;
  ids.push(newId());
  expect(ids.toSorted()).toEqual(ids);
  expect(ids.at(-1)).toMatch(
    /^[0-9a-f]{8}-[0-9a-f]{4}-7[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/,
  );
});
