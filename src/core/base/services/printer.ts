/** In points. */
export const PAPER_SIZES = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
} as const;
export const PAGE_MARGIN = 42;

export type Paper = keyof typeof PAPER_SIZES;

export interface Printable {
  /** Safe as a file name, without the extension. */
  name: string;
  html: string;
  paper: Paper;
}

export interface Printer {
  /** Renders a PDF at `path` in `files`. */
  toPdf: (printable: Printable, path: string) => Promise<void>;
  /** Opens the system print dialog. Cancelling is not an error. */
  print: (printable: Printable) => Promise<void>;
}
