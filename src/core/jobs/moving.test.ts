import { expect, test } from 'vitest';
import { weekly } from '../../../testing/jobs';
import { movesInSeries } from './moving';

const VISIT = { scheduledOn: '2027-06-03', scheduledTime: null, recurrence: weekly() };

test.each([
  [{ scheduledOn: '2027-06-04' }, true],
  [{ scheduledTime: '09:00' }, true],
  [{ title: 'Hedge' }, false],
  [{ scheduledOn: '2027-06-04', recurrence: weekly(2) }, false],
])('the edit %j asks which visits move: %s', (edit, asks) => {
  expect(movesInSeries(VISIT, { ...VISIT, ...edit })).toBe(asks);
});
