import { type Bundle, type BundleFields, nameKey, tidyName } from "../../model/bundle";
import { Failure } from "../../model/failure";
import { requireRoom } from "../../model/freeLimits";
import type { Sql } from "../database";

export function listBundles(sql: Sql): Promise<Bundle[]> {
  return sql.all(
    `SELECT id, name, colour, project, (SELECT count(*) FROM bundle_items WHERE bundle_id = id) AS paperCount
     FROM bundles ORDER BY sort_order`,
  );
}

/** The values to store, or a Failure. A project typed in another case joins the one in use. */
function checkedValues(fields: BundleFields, others: Bundle[]): (string | null)[] {
  const name = tidyName(fields.name, "name");
  const typedProject = tidyName(fields.project ?? "", "project");
  const namesake = others.find((other) => nameKey(other.name) === nameKey(name));
  if (namesake) throw new Failure("name", `You already have a bundle called “${namesake.name}”.`);
  const project =
    others.find((other) => nameKey(other.project ?? "") === nameKey(typedProject))?.project ??
    typedProject;
  return [name, nameKey(name), fields.colour, project || null];
}

export function insertBundle(
  sql: Sql,
  id: string,
  fields: BundleFields,
  subscribed: boolean,
  now: number,
): Promise<void> {
  return sql.transaction(async (tx) => {
    const others = await listBundles(tx);
    const values = checkedValues(fields, others);
    requireRoom("bundles", others.length, subscribed);
    await tx.run(
      `INSERT INTO bundles (name, name_key, colour, project, id, created_at, sort_order)
       SELECT ?, ?, ?, ?, ?, ?, coalesce(max(sort_order), 0) + 1 FROM bundles`,
      [...values, id, now],
    );
  });
}

export function updateBundle(sql: Sql, id: string, fields: BundleFields): Promise<void> {
  return sql.transaction(async (tx) => {
    const others = (await listBundles(tx)).filter((other) => other.id !== id);
    await tx.run(
      "UPDATE bundles SET name = ?, name_key = ?, colour = ?, project = ? WHERE id = ?",
      [...checkedValues(fields, others), id],
    );
  });
}

export function deleteBundle(sql: Sql, id: string): Promise<void> {
  return sql.run("DELETE FROM bundles WHERE id = ?", [id]);
}

export async function listBundleIdsOf(sql: Sql, arxivId: string): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    "SELECT bundle_id AS id FROM bundle_items WHERE arxiv_id = ?",
    [arxivId],
  );
  return rows.map(({ id }) => id);
}

export function addToBundle(
  sql: Sql,
  bundleId: string,
  arxivId: string,
  now: number,
): Promise<void> {
  return sql.run(
    `INSERT OR IGNORE INTO bundle_items (bundle_id, arxiv_id, added_at, position)
     SELECT ?, ?, ?, coalesce(max(position), 0) + 1 FROM bundle_items WHERE bundle_id = ?`,
    [bundleId, arxivId, now, bundleId],
  );
}

export function removeFromBundle(sql: Sql, bundleId: string, arxivId: string): Promise<void> {
  return sql.run("DELETE FROM bundle_items WHERE bundle_id = ? AND arxiv_id = ?", [
    bundleId,
    arxivId,
  ]);
}

export function moveToBundle(
  sql: Sql,
  arxivId: string,
  fromId: string,
  toId: string,
  now: number,
): Promise<void> {
  return sql.transaction(async (tx) => {
    await removeFromBundle(tx, fromId, arxivId);
    await addToBundle(tx, toId, arxivId, now);
  });
}
