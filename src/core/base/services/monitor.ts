/** An error without its message, which may quote a record. */
export interface ErrorReport {
  type: string;
  code: string | null;
  /** Call frames, one to a line. */
  stack: string;
}

export const BREADCRUMB_CATEGORIES = ['screen', 'feature'] as const;

/** The only way out to the network. No call may wait for it. */
export interface Monitor {
  /** From here on, uncaught errors are reported too. */
  start: () => void;
  stop: () => void;
  captureError: (report: ErrorReport) => void;
  /** Kept on the phone until the next event takes it along. */
  addBreadcrumb: (category: (typeof BREADCRUMB_CATEGORIES)[number], name: string) => void;
  /** An event with no content of its own. */
  captureUsage: () => void;
}
