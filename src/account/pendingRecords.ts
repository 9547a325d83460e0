import { listPendingRecords, settlePendingRecord } from "../db/repositories/backups";
import { isFailure, messageOf } from "../model/failure";
import { takingTurns } from "../model/turns";
import { perRuntime } from "../runtime/perRuntime";
import type { Runtime } from "../runtime/runtime";
import { accountSession } from "./session";

const sendingTurns = perRuntime(takingTurns);

/** Sends the signed-in user's pending records, and nobody else's. What cannot be sent now stays pending. */
export function sendPendingRecords(runtime: Runtime): Promise<unknown> {
  const { db } = runtime;
  const sendAll = (): Promise<unknown> =>
    accountSession(runtime).asUser(async (data, uid) => {
      for (const pending of await listPendingRecords(db, uid)) {
        const sending = pending.record
          ? data.saveRecord(pending.record)
          : data.deleteRecord(pending.backupId);
        const refusal = await sending.then(
          () => null,
          (error) => (isFailure(error, "refused") ? messageOf(error) : Promise.reject(error)),
        );
        await settlePendingRecord(db, uid, pending, refusal);
      }
    });
  return sendingTurns(runtime)(sendAll).catch(() => {});
}
