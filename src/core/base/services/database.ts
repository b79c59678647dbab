export interface Connection {
  /** Runs one statement. `changes` is meaningful only after an insert, update or delete. */
  query: (
    sql: string,
    parameters: readonly unknown[],
  ) => Promise<{ rows: unknown[]; changes: number }>;
  close: () => Promise<void>;
}

export interface Copy extends Connection {
  /** Replaces all that the open live database holds with this copy, in one atomic step. */
  makeLive: () => Promise<void>;
}

/** Paths are those of `Files`. */
export interface Database {
  /** Opens the live database, or creates an empty one. */
  open: () => Promise<Connection>;
  /** Writes what the open live database has committed to a new, self-contained file. */
  saveCopy: (path: string) => Promise<void>;
  /** Changes made to a copy last at least until it is closed. */
  openCopy: (path: string) => Promise<Copy>;
  /** Moves the closed live database into a new folder, so that the next one starts empty. */
  setAside: (folder: string) => Promise<void>;
}
