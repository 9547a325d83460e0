export type SqlValue = string | number | null;

/** One open SQLite connection that runs one statement a call. */
export type SqlConnection = {
  execute(statement: string, values?: SqlValue[]): Promise<{ rows: unknown[] }>;
  closeAsync(): Promise<void>;
};
