export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
  run<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface LocalDb {
  /** Only for reading: another transaction's rollback could erase a write made here. */
  read<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
  /** Transactions run one after another. */
  transaction(work: (sql: Sql) => Promise<unknown>): Promise<void>;
  close(): Promise<void>;
  /** Closes the database and removes its file. */
  erase(): Promise<void>;
}
