import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { runOfDays } from '../../../testing/jobs';
import { projectVisits, visitDate } from './recurrence';

test('a calendar projects exactly the dates that completing each visit would book', async () => {
  const calendar = runOfDays('2027-01-01', 1500);
  const plans = fc.record({
    freq: fc.constantFrom('weekly', 'monthly'),
    interval: fc.integer({ min: 1, max: 12 }),
    until: fc.constantFrom(null, '2028-02-29'),
    anchorOn: fc.constantFrom('2027-01-31', '2027-03-30', '2027-07-01', '2028-02-29'),
    anchorNumber: fc.constant(1),
  });
  const property = fc.property(plans, fc.nat(1400), fc.nat(99), (plan, start, more) => {
    const days = calendar.slice(start, start + more + 1);
    const booked = [];
    for (let visitNumber = 2; visitDate(plan, visitNumber) <= days.at(-1); visitNumber += 1) {
      const date = visitDate(plan, visitNumber);
      if (date >= days[0] && date <= (plan.until ?? date)) booked.push({ visitNumber, date });
    }
    expect(projectVisits(plan, { after: 1, before: null }, days)).toEqual(booked);
  });
  await fc.assert(property, { seed: 4, numRuns: 300 });
});
