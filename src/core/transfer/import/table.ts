export interface Row {
  /** As a spreadsheet numbers it, or a card's place in a vCard file. */
  number: number;
  cells: string[];
}

/** A file's records, whatever its format was. */
export interface Table {
  unit: 'row' | 'card';
  /** Blank when the file has none. */
  headings: string[];
  rows: Row[];
  /** Titles and footers. */
  ignored: Row[];
  /** This app wrote it, so each cell is already exactly one value. */
  isOwnExport: boolean;
}

/** The first value in each column. */
export const examplesOf = ({ headings, rows }: Table) =>
  headings.map((_, column) => rows.find(({ cells }) => cells[column])?.cells[column] ?? '');
