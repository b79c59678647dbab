import { shortDecimal } from '../../base/decimal';
import type { Format } from '../../base/format';
import { QUANTITY_DECIMALS } from '../../base/money';
import { fromJson, type Json } from '../../db/columns';
import type { Schema } from '../../db/schema';
import type { Line } from '../../db/tables/pricing';
import { lineCents } from '../../pricing/lines';
import { currentRateId, rateLabel, type StoredRate } from '../../settings/tax-rates';
import { decimal, type Cell } from '../csv';

export interface Context {
  format: Format;
  rates: StoredRate[];
}

/** An SQL expression over the sheet's table `t`. Alone it is text; `cell` writes anything else. */
export type Column = string | { sql: string; cell: (value: never, context: Context) => Cell };

/** One exported file. */
export interface Sheet {
  name: string;
  table: keyof Schema;
  /** The unique columns that order it, when these are not `id`. */
  key?: string[];
  where?: string;
  /** By heading. */
  columns: Record<string, Column>;
}

const worked = <Value>(sql: string, cell: (value: Value, context: Context) => Cell): Column => ({
  sql,
  cell,
});

export const fromJsonOf = <Value>(sql: string, cell: (value: Value, context: Context) => Cell) =>
  worked(sql, (json: Json<Value>, context) => cell(fromJson(json), context));

export const money = (sql: string) =>
  worked(sql, (cents: number, { format }) => decimal(cents, format.decimals));
export const count = (sql: string) => worked(sql, (value: number) => decimal(value, 0));
export const yesNo = (sql: string) => `iif(${sql}, 'Yes', 'No')`;
export const labelled = (sql: string, labels: Record<string, string>) =>
  worked(sql, (key: string) => labels[key] ?? key);

/** `current` follows a rate through its edits, for work that has not been billed yet. */
export const taxLabel = (id: string | null, { rates, format }: Context, which?: 'current') =>
  rateLabel(
    rates.find((rate) => rate.id === (which ? currentRateId(rates, id) : id)),
    format,
  );

export const taxRate = (sql: string, which?: 'current') =>
  worked(sql, (id: string, context) => taxLabel(id, context, which));

export const lookUp = (table: keyof Schema, column: string, id: string) =>
  `(select ${column} from ${table} where id = ${id})`;

/** A reference as two columns: what people call the record, and its id. */
export const named = (heading: string, table: keyof Schema, column: string, id: string) => ({
  [heading]: lookUp(table, column, id),
  [`${heading} ID`]: id,
});

export const customer = (id = 't.customerId') => named('Customer', 'customers', 'name', id);
export const numbered = (heading: string, id: string) => named(heading, 'documents', 'number', id);
export const LEAD = named('Lead', 'leads', 'name', 't.leadId');
export const JOB = named('Job', 'jobs', 'title', 't.jobId');
export const SIGNATURE = {
  'Signed by': "signature ->> 'signer'",
  Signed: "signature ->> 'signedAt'",
};

export const tagList = (owner: string) => `(select group_concat(label, char(10) order by labelKey)
  from tagLinks join tags on tags.id = tagId where ${owner} = t.id)`;

export const LINE = {
  Line: count('position + 1'),
  Description: 'description',
  Quantity: worked('quantityMilli', (milli: number) => ({
    number: shortDecimal(milli, QUANTITY_DECIMALS),
  })),
  'Unit price': money('unitCents'),
  Amount: fromJsonOf(
    "json_object('unitCents', unitCents, 'quantityMilli', quantityMilli)",
    (line: Line, { format }) => decimal(lineCents(line), format.decimals),
  ),
  Tax: taxRate("ifnull(taxRateId, '')"),
};
