import type { SqlConnection } from "../services/sql";
import { type Database, databaseOver } from "./database";
import { migrate } from "./migrate";

export async function openLibrary(connection: SqlConnection): Promise<Database> {
  const db = databaseOver(connection);
  try {
    await db.run("PRAGMA foreign_keys = ON");
    await migrate(db);
    return db;
  } catch (error) {
    // A retry opens the file again.
    await connection.closeAsync();
    throw error;
  }
}
