import { Failure } from "../model/failure";
import type { Sql } from "./database";
import { papers } from "./migrations/001-papers";
import { listings } from "./migrations/002-listings";
import { pdfs } from "./migrations/003-pdfs";
import { clips } from "./migrations/004-clips";
import { ink } from "./migrations/005-ink";
import { library } from "./migrations/006-library";
import { citations } from "./migrations/007-citations";
import { backups } from "./migrations/008-backups";

/** A migration's number is its place here, from 1. A released one is never edited. */
const MIGRATIONS: string[][] = [papers, listings, pdfs, clips, ink, library, citations, backups];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function migrate(sql: Sql, target: number = SCHEMA_VERSION): Promise<void> {
  const stored =
    (await sql.first<{ user_version: number }>("PRAGMA user_version"))?.user_version ?? 0;
  if (stored > SCHEMA_VERSION) {
    throw new Failure(
      "newer-schema",
      "This library was saved by a newer version. Update the app to open it.",
    );
  }
  for (const [step, statements] of MIGRATIONS.slice(stored, target).entries()) {
    await sql.transaction(async (tx) => {
      for (const statement of statements) await tx.run(statement);
      await tx.run(`PRAGMA user_version = ${stored + step + 1}`);
    });
  }
}
