import { takingTurns } from "../model/turns";
import type { SqlConnection, SqlValue } from "../services/sql";

/** What a repository receives: the database, or a caller's transaction to join. */
export type Sql = {
  all<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
  first<Row>(statement: string, values?: SqlValue[]): Promise<Row | null>;
  run(statement: string, values?: SqlValue[]): Promise<void>;
  /** All or nothing; throw to roll back. Inside it use only the `sql` it passes, as the database itself waits. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
};

export type Database = Sql & {
  /** Reports the tables that committed statements named. Cascades and triggers are not seen. */
  onWrite(listener: (tables: Set<string>) => void): () => void;
};

const WRITTEN_TABLE = /\b(?:INTO|UPDATE(?:\s+OR\s+\w+)?|DELETE\s+FROM)\s+"?(\w+)/i;

function sqlOver(all: Sql["all"], transaction: Sql["transaction"]): Sql {
  return {
    all,
    transaction,
    first: async <Row>(statement: string, values?: SqlValue[]) =>
      (await all<Row>(statement, values))[0] ?? null,
    run: async (statement, values) => void (await all(statement, values)),
  };
}

/** Statements and transactions take turns, so that nothing reads or joins another's unfinished work. */
export function databaseOver(connection: SqlConnection): Database {
  const listeners = new Set<(tables: Set<string>) => void>();
  const inTurn = takingTurns();

  function takeTurn<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    const written = new Set<string>();
    const sql: Sql = sqlOver(
      async <Row>(statement: string, values?: SqlValue[]) => {
        const table = WRITTEN_TABLE.exec(statement)?.[1];
        if (table) written.add(table);
        return (await connection.execute(statement, values)).rows as Row[];
      },
      (nested) => nested(sql),
    );
    return inTurn(async () => {
      const result = await work(sql);
      if (written.size > 0) listeners.forEach((listener) => listener(written));
      return result;
    });
  }

  return {
    ...sqlOver(
      (statement, values) => takeTurn((sql) => sql.all(statement, values)),
      (work) => takeTurn((sql) => commitOrRollBack(sql, work)),
    ),
    onWrite(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

async function commitOrRollBack<Result>(
  sql: Sql,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  await sql.run("BEGIN");
  try {
    const result = await work(sql);
    await sql.run("COMMIT");
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and that must not hide the cause.
    await sql.run("ROLLBACK").catch(() => {});
    throw error;
  }
}
