export interface Connection {
  /** Runs one statement. `changes` is meaningful only after an insert, update or delete. */
  query: (
    sql: string,
    parameters: readonly unknown[],
  ) => Promise<{ rows: unknown[]; changes: number }>;
  close: () => Promise<void>;
}

export interface Database {
  open: () => Promise<Connection>;
}
