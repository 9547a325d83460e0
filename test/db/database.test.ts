import assert from "node:assert/strict";
import { test } from "node:test";

import { databaseOver } from "../../src/db/database";
import { migrate, SCHEMA_VERSION } from "../../src/db/migrate";
import { openLibrary } from "../../src/db/openLibrary";
import { findPaper, saveListedPapers } from "../../src/db/repositories/papers";
import { listedPaper } from "../support/papers";
import { memorySqlite } from "../support/sqlite";

const versionOf = async (db) => (await db.first("PRAGMA user_version")).user_version;

test("a migration that fails leaves the one before it whole, and a retry finishes", async () => {
  const connection = await memorySqlite();
  const db = databaseOver(connection);
  await migrate(db, 1);
  await saveListedPapers(db, [listedPaper("2701.00001")], 0);

  const execute = (sql, values) =>
    sql.includes("feed_entries")
      ? Promise.reject(new Error("disk full"))
      : connection.execute(sql, values);
  await assert.rejects(openLibrary({ ...connection, execute }), /disk full/);
  assert.equal(await versionOf(db), 1);

  await openLibrary(connection);
  assert.equal(await versionOf(db), SCHEMA_VERSION);
  assert.ok(await findPaper(db, "2701.00001"));
});

test("a library from a newer app is not opened", async () => {
  const connection = await memorySqlite();
  await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  await assert.rejects(openLibrary(connection), /Update the app/);
});

test("foreign keys are enforced", async () => {
  const db = await openLibrary(await memorySqlite());
  await assert.rejects(db.run("INSERT INTO opened_papers VALUES ('missing')"), /FOREIGN KEY/);
});

test("a write made during another's transaction survives its rollback, and only it is reported", async () => {
  const db = await openLibrary(await memorySqlite());
  const written = [];
  db.onWrite((tables) => written.push(...tables));
  await Promise.allSettled([
    db.transaction(async (tx) => {
      await saveListedPapers(tx, [listedPaper("2701.00001")], 0);
      throw new Error("stop");
    }),
    db.run("INSERT INTO read_days VALUES ('2027-01-07')"),
  ]);
  assert.equal(await findPaper(db, "2701.00001"), null);
  assert.deepEqual(
    [await db.all("SELECT day FROM read_days"), written],
    [[{ day: "2027-01-07" }], ["read_days"]],
  );
});
