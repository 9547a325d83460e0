import { createStore } from "zustand/vanilla";

import { mirroredEntitlement } from "../account/session";
import { type Entitlement, grants } from "../model/entitlement";
import { isFailure, messageOf } from "../model/failure";
import { perRuntime } from "../runtime/perRuntime";
import type { Runtime } from "../runtime/runtime";

/** The entitlement that grants a subscription now, or else a lapsed one. It is never stored, so nothing restored can grant it. */
export async function findEntitlement(runtime: Runtime): Promise<Entitlement | null> {
  const fromStore = (await runtime.billing?.entitlement().catch(() => null)) ?? null;
  if (grants(fromStore, runtime.clock.now())) return fromStore;
  return (await mirroredEntitlement(runtime)) ?? fromStore;
}

export const purchasePrompt = perRuntime(() => createStore(() => ({ open: false, reason: "" })));

/** Runs a write that a free limit may refuse, and says whether it went through. If not, the purchase sheet opens. */
export async function addWithinPlan(
  runtime: Runtime,
  write: (subscribed: boolean) => Promise<void>,
): Promise<boolean> {
  try {
    // Below the limit nobody waits for the store or the server.
    await write(false);
  } catch (error) {
    if (!isFailure(error, "free-limit")) throw error;
    if (!grants(await findEntitlement(runtime), runtime.clock.now())) {
      purchasePrompt(runtime).setState({ open: true, reason: messageOf(error) });
      return false;
    }
    await write(true);
  }
  return true;
}
