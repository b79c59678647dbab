import { CompiledQuery } from 'kysely';
import { expect, test } from 'vitest';
import { openBook } from '../../../testing/book';
import { listCustomers } from '../contacts/customers';
import { duplicateKeys } from '../contacts/duplicate-keys';
import { findDuplicates, findDuplicatesOfEach } from '../contacts/duplicates';
import { listLeads } from '../contacts/lead-list';
import { listTimeline } from '../timeline/timeline';
import { listArchived } from './archive';
import { searchEverything } from './search';

const LEE = { name: 'Lee Sample', phone: '202 555 0111', email: 'lee@example.com' };
/** Stricter than the benchmark's check: walking all that is not archived is a scan too. */
const SCAN = /^SCAN (?!json_each|\(|CONSTANT)|\(archived=\?\)|\(kind=\?\)/;

async function planOf(read, ...args) {
  const book = await openBook();
  return book.read(async (r) => {
    const queries = [];
    const db = r.db.withPlugin({
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => result,
    });
    const executor = db.getExecutor();
    const execute = executor.executeQuery.bind(executor);
    executor.executeQuery = (query) => (queries.push(query), execute(query));
    await read({ ...r, db }, ...args);
    const steps = [];
    for (const { sql, parameters } of queries) {
      const { rows } = await execute(CompiledQuery.raw(`explain query plan ${sql}`, parameters));
      steps.push(...rows.map(({ detail }) => detail));
    }
    return steps;
  });
}

test.each([
  ['search', searchEverything, 'lee sam', 6],
  ['the duplicate check', findDuplicates, { ...LEE, id: 'x' }],
  ['an import’s duplicate check', findDuplicatesOfEach, [duplicateKeys(LEE)]],
  ['a board column', listLeads, { stage: 'New' }],
  ['leads by tag', listLeads, { tagId: 'x' }],
  ['leads by campaign', listLeads, { campaignId: 'x' }],
  ['leads by search', listLeads, { search: 'lee' }],
  ['customers by tag', listCustomers, { tagId: 'x' }],
  ['customers by search', listCustomers, { search: 'lee' }],
])('%s scans no table', async (_name, read, ...args) => {
  const steps = await planOf(read, ...args);
  expect(steps).not.toEqual([]);
  expect(steps.filter((step) => SCAN.test(step))).toEqual([]);
});

test.each([
  ['leads', listLeads, {}],
  ['a board column', listLeads, { stage: 'New' }],
  ['customers', listCustomers, {}],
  ['a timeline', listTimeline, { customerId: 'x' }],
  ...['lead', 'customer', 'job'].map((kind) => [`archived ${kind}s`, listArchived, kind]),
])('a page of %s is read in the order of an index', async (_name, read, filter) => {
  const steps = await planOf(read, filter);
  expect(steps[0]).toMatch(/INDEX (?!sqlite_autoindex)/);
  expect(steps.join()).not.toContain('TEMP B-TREE');
});
