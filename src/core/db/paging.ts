import { sql, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';

export const PAGE_SIZE = 40;

/**
 * One page in the order of `keys`, which must be selected and together unique. A list passes its
 * last row as `after`, so a deep page costs the same as the first.
 */
export function page<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  keys: StringReference<Tables, From>[],
  direction: 'asc' | 'desc',
  after?: object,
): Promise<Row[]> {
  let paged = query.limit(sql.lit(PAGE_SIZE));
  for (const key of keys) paged = paged.orderBy(sql.ref(key), direction);
  if (after) {
    const columns = sql.join(keys.map((key) => sql.ref(key)));
    const values = sql.join(
      keys.map((key): unknown => Reflect.get(after, key.replace(/.*\./, ''))),
    );
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    paged = paged.where(sql<SqlBool>`(${columns}) ${beyond} (${values})`);
  }
  return paged.execute();
}
