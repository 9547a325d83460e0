/** Where backup zips are kept. Files are named by their path in the app's FileStore. */
export type BackupStore = {
  /** Keeps the file under the id, and may take the file away from its path. */
  put(id: string, file: string): Promise<void>;
  list(): Promise<{ id: string; sizeBytes: number }[]>;
  /** A path from which the zip can be read, or null when the store lacks it. */
  get(id: string): Promise<string | null>;
  remove(id: string): Promise<void>;
};
