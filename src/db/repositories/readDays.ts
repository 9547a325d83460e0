import type { Day } from "../../model/day";
import type { Sql } from "../database";

export async function listReadDays(sql: Sql): Promise<Set<Day>> {
  const rows = await sql.all<{ day: Day }>("SELECT day FROM read_days ORDER BY day DESC LIMIT 200");
  return new Set(rows.map(({ day }) => day));
}

export function markDaysRead(sql: Sql, days: Day[]): Promise<void> {
  return sql.run("INSERT OR IGNORE INTO read_days SELECT value FROM json_each(?)", [
    JSON.stringify(days),
  ]);
}
