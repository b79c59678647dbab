import { sql, type AliasedRawBuilder, type RawBuilder, type Selectable } from 'kysely';
import { sumBy } from '../base/money';
import type { Schema } from '../db/schema';
import type { Reader } from '../db/store';
import type { SearchKind } from '../db/tables/search';
import { termsOf } from './words';

const MAX_TERMS = 6;
/** Past this many matches, a page fills sooner by walking the list than by sorting them all. */
const MANY = 1000;
/** A guess at how many jobs or documents a matching customer brings. */
const ROWS_PER_OWNER = 3;

const startsWith = (kind: string, term: string) =>
  sql`kind = ${kind} and word >= ${term} and word < ${`${term}\u{10ffff}`}`;

// The offset stops SQLite from turning the test into a join, which would lose the list's order.
const hasAll = (kind: string, terms: string[], recordId: string) =>
  sql.join(
    [
      sql`true`,
      ...terms.map(
        (term) => sql`exists (select 1 from searchWords indexed by searchWordsByRecord
          where recordId = ${sql.ref(recordId)} and ${startsWith(kind, term)} limit 1 offset 0)`,
      ),
    ],
    sql` and `,
  );

/**
 * A table narrowed to the rows that a typed search finds, to select from in its place. A row is
 * found when one of the records that `via` names has a word starting with each term.
 *
 *     selectFrom(await searched(r, 'jobs', text, { job: 'id', customer: 'customerId' }))
 */
export async function searched<Table extends keyof Schema>(
  r: Reader,
  table: Table,
  text: string | undefined,
  via: Partial<Record<SearchKind, keyof Schema[Table] & string>>,
): Promise<AliasedRawBuilder<Selectable<Schema[Table]>, Table>> {
  const terms = termsOf(text ?? '').slice(0, MAX_TERMS);
  const from = sql.table(table);
  const named = (source: RawBuilder<unknown>) =>
    source.$castTo<Selectable<Schema[Table]>>().as(table);
  if (terms.length === 0) return named(from);

  const routes = (await rankTerms(r, Object.entries(via), terms)).filter(
    (route) => route.matches > 0,
  );
  if (routes.length === 0) return named(sql`(select * from ${from} where rowid = -1)`);
  const expectedRows = sumBy(routes, ({ column, matches }) =>
    column === 'id' ? matches : matches * ROWS_PER_OWNER,
  );
  if (expectedRows >= MANY) {
    const tests = routes.map((route) => {
      const column = `${table}.${route.column}`;
      return route.matches < MANY
        ? sql`+${sql.ref(column)} in ${matchingIds(route)}`
        : hasAll(route.kind, route.ranked, column);
    });
    return named(sql`(select * from ${from} where ${sql.join(tests, sql` or `)})`);
  }
  const lookUps = routes.map(
    (route) =>
      sql`select rowid from ${from} where ${sql.ref(route.column)} in ${matchingIds(route)}`,
  );
  return named(
    sql`(select * from ${from} not indexed where rowid in (${sql.join(lookUps, sql` union all `)}))`,
  );
}

function matchingIds({
  kind,
  ranked: [rarest = '', ...others],
}: {
  kind: string;
  ranked: string[];
}) {
  return sql`(select recordId from searchWords as rarest
    where ${startsWith(kind, rarest)} and ${hasAll(kind, others, 'rarest.recordId')})`;
}

/** For each kind of record, the terms from rarest to commonest, and how often the rarest occurs. */
async function rankTerms(r: Reader, via: [kind: string, column: string][], terms: string[]) {
  const counts = via.flatMap(([kind]) =>
    terms.map(
      (term) => sql`select ${kind} as kind, ${term} as term, count(*) as matches
        from (select 1 from searchWords where ${startsWith(kind, term)} limit ${sql.lit(MANY)})`,
    ),
  );
  const { rows } = await sql<{
    kind: string;
    term: string;
    matches: number;
  }>`${sql.join(counts, sql` union all `)}`.execute(r.db);
  return via.map(([kind, column]) => {
    const own = rows.filter((row) => row.kind === kind).sort((a, b) => a.matches - b.matches);
    return { kind, column, ranked: own.map((row) => row.term), matches: own[0]?.matches ?? 0 };
  });
}
