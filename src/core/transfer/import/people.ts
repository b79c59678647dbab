import { wordsOf } from '../../search/words';
import { lines, unlessNothing, unreadable, type Fields } from './fields';
import { columnsOf, squash } from './headings';
import type { Row } from './table';
import { MOBILE } from './vocabulary';

const IS_MOBILE = new RegExp(`${MOBILE}|^m$`, 'i');
const BETWEEN_PHONES =
  / ::: |[;\n|]|,(?! ?(?:ext|x|#))| \/ | or |\s(?=(?:(?:work|home|main|alt\.?) )?[a-z]+(?: phone)?:)/i;
const LABELLED = /^(?:([a-z. ]+):)?\s*'?(.*?)(?:\s*\(([a-z ]+)\))?$/i;
const EMAILS = /[^\s<>,;:|"()]+@[^\s<>,;:|"()]+/g;
// A report's time stamp, a spreadsheet's error, an ad platform's test row, or bare punctuation.
const NOT_A_NAME = /\d{4}.*\d:\d\d|^#[A-Z/0]+[!?]$|^<test lead|^[^\p{L}\p{N}]+$/u;
const TITLE_OR_INITIAL = /^(?:mr|mrs|ms|miss|mx|dr|prof|jr|sr|.)$/;

/** Every number in the row that can be rung, mobiles first. */
function phoneReader({ table, mapping }: Fields) {
  const headings = table.headings.map(squash);
  const columns = columnsOf(mapping, 'phone', 'mobile').map((column) => {
    // Some files say what kind of number it is in a column of its own: "Phone 1 - Label".
    const stem = headings[column]?.replace(/(value|number)$/, '');
    const labelAt = headings.findIndex(
      (heading) => heading === `${stem}label` || heading === `${stem}type`,
    );
    return { column, labelAt };
  });

  return ({ cells }: Row): string[] => {
    const [mobiles, others]: [string[], string[]] = [[], []];
    for (const { column, labelAt } of columns) {
      const cell = cells[column];
      if (!cell) continue;
      if (/^\d[.,]\d+E\+\d+$/i.test(cell)) {
        unreadable(
          'phone',
          cell,
          'A spreadsheet has rounded this number. Format its column as text.',
        );
      }
      for (const piece of cell.split(BETWEEN_PHONES)) {
        const [, before, number = '', after] = LABELLED.exec(piece.trim()) ?? [];
        const label = before ?? after ?? (cells[labelAt] || mapping[column]) ?? '';
        if (/fax|pager|^f$/i.test(label) || !/\p{Nd}/u.test(number)) continue;
        (IS_MOBILE.test(label) ? mobiles : others).push(number);
      }
    }
    return [...new Set([...mobiles, ...others])];
  };
}

function isSameName(a: string, b: string): boolean {
  const key = (name: string) =>
    wordsOf(name)
      .filter((word) => !TITLE_OR_INITIAL.test(word))
      .sort()
      .join();
  return a === b || key(a) === key(b);
}

/** Reads who a row is about. `spare` holds what has no field of its own, for the notes. */
export function personReader(fields: Fields) {
  const phonesOf = phoneReader(fields);
  const { text, value, table } = fields;

  return (row: Row) => {
    const named = value(row, 'name');
    const company = value(row, 'company');
    const halves = [text(row, 'firstName'), text(row, 'lastName')].filter(Boolean);
    const isPartial = halves.length === 1 && named.includes(halves.join());
    const person = isPartial ? named : halves.join(' ') || value(row, 'contact');
    // A name beside a different person's is the business that the person works for.
    const business = named && person && !isSameName(named, person) ? named : '';

    const name = person || named || company;
    if (!table.isOwnExport && NOT_A_NAME.test(name))
      unreadable('name', name, 'This does not read as a name.');

    const written = unlessNothing(text(row, 'email'));
    const [phone = '', ...morePhones] = table.isOwnExport
      ? [text(row, 'mobile') || text(row, 'phone')]
      : phonesOf(row);
    const [email = written, ...moreEmails] = table.isOwnExport
      ? []
      : new Set(written.match(EMAILS));
    const spare = lines(
      company && business && business !== company && `Also known as ${business}`,
      morePhones.length > 0 && `Other phones: ${morePhones.join(', ')}`,
      moreEmails.length > 0 && `Other emails: ${moreEmails.join(', ')}`,
    );
    return { name, company: company || business, phone, email, spare };
  };
}
