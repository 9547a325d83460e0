import { createStore } from "zustand/vanilla";

import { addWithinPlan } from "../billing/subscription";
import { addToBundle, insertBundle } from "../db/repositories/bundles";
import type { BundleFields } from "../model/bundle";
import { perRuntime } from "../runtime/perRuntime";
import type { Runtime } from "../runtime/runtime";

/** What the free limit last refused, so that it need not be typed again after subscribing. */
export const refusedBundle = perRuntime(() => createStore<BundleFields | null>(() => null));

/** False when the free limit refused it. */
export async function createBundle(
  runtime: Runtime,
  fields: BundleFields,
  firstPaper?: string,
): Promise<boolean> {
  const { db, clock, newId } = runtime;
  const id = newId();
  const created = await addWithinPlan(runtime, (subscribed) =>
    db.transaction(async (sql) => {
      await insertBundle(sql, id, fields, subscribed, clock.now());
      if (firstPaper) await addToBundle(sql, id, firstPaper, clock.now());
    }),
  );
  refusedBundle(runtime).setState(created ? null : fields, true);
  return created;
}
