import type { Schema } from 'yup';
import type { Format } from '../../base/format';
import { attempt, Refusal, refuse } from '../../base/refusal';
import { validate } from '../../base/validation';
import type { Reader, Writer } from '../../db/store';
import type { Profile } from '../../settings/profile';
import type { StoredRate } from '../../settings/tax-rates';
import type { Fields } from './fields';
import type { Row } from './table';
import type { Role } from './vocabulary';

export interface Business {
  profile: Profile;
  rates: StoredRate[];
  format: Format;
}

/** What is particular to importing one kind of record. */
export interface Importer<Draft> {
  /** The roles that its columns can have. A heading takes the first that it fits. */
  roles: readonly Role[];
  /** Gives the function that reads one row, or refuses it. */
  reader: (fields: Fields, business: Business) => (row: Row) => Draft;
  /** Two rows are duplicates when any key of theirs is equal and not null. */
  keysOf: (draft: Draft) => Record<string, string | null>;
  /** For each draft, the words that say which saved record it repeats, or why it is skipped. */
  findSaved: (r: Reader, drafts: Draft[]) => Promise<(string | Refusal | undefined)[]>;
  describe: (draft: Draft, format: Format) => { title: string; detail: (string | null)[] };
  save: (w: Writer, drafts: Draft[]) => Promise<void>;
}

/** Checks a row with the schema of its form, and quotes the value at fault. */
export function checked<Valid>(
  schema: Pick<Schema<Valid>, 'validateSync'>,
  input: Record<string, unknown>,
): Valid {
  const valid = attempt(() => validate(schema, input));
  if (!(valid instanceof Refusal)) return valid;
  const [field = '', message = valid.message] = Object.entries(valid.fields)[0] ?? [];
  const written = input[field];
  return refuse(
    written && typeof written === 'string' ? `“${written.slice(0, 60)}”: ${message}` : message,
  );
}
