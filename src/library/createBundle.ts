import { addWithinPlan } from "../billing/subscription";
import { addToBundle, insertBundle } from "../db/repositories/bundles";
import type { BundleFields } from "../model/bundle";
import type { Runtime } from "../runtime/runtime";

/** False when the free limit refused it. */
export function createBundle(
  runtime: Runtime,
  fields: BundleFields,
  firstPaper?: string,
): Promise<boolean> {
  const { db, clock, newId } = runtime;
  const id = newId();
  return addWithinPlan(runtime, (subscribed) =>
    db.transaction(async (sql) => {
      await insertBundle(sql, id, fields, subscribed, clock.now());
      if (firstPaper) await addToBundle(sql, id, firstPaper, clock.now());
    }),
  );
}
