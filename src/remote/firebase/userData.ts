import { collection, deleteDoc, doc, getDoc, getDocs } from "firebase/firestore/lite";
import { httpsCallable } from "firebase/functions";
import { z } from "zod";

import type { Backup } from "../../model/backup";
import type { Entitlement } from "../../model/entitlement";
import { Failure } from "../../model/failure";
import type { FirebaseParts } from "../../services/cloud";
import { callFirebase } from "./call";

const backupRecord = z.object({
  id: z.string(),
  createdAt: z.number(),
  sizeBytes: z.number(),
  deviceName: z.string(),
  schemaVersion: z.number(),
});
const entitlementRecord = z.object({
  productId: z.string(),
  active: z.boolean(),
  expiresAt: z.number().nullable().default(null),
});

export type UserData = {
  listRecords(): Promise<Backup[]>;
  saveRecord(backup: Backup): Promise<unknown>;
  deleteRecord(id: string): Promise<void>;
  readEntitlement(): Promise<Entitlement | null>;
  deleteAccount(): Promise<unknown>;
};

/** One user's documents. Every call is refused if someone else has signed in meanwhile. */
export function userData({ auth, firestore, functions }: FirebaseParts, uid: string): UserData {
  const asOwner = <Result>(call: () => Promise<Result>): Promise<Result> =>
    callFirebase(async () => {
      await auth.authStateReady();
      if (auth.currentUser?.uid !== uid)
        throw new Failure("signed-out", "You are no longer signed in.");
      return call();
    });

  return {
    async listRecords() {
      const { docs } = await asOwner(() => getDocs(collection(firestore, "users", uid, "backups")));
      const records = docs.flatMap(
        (record) => backupRecord.safeParse({ ...record.data(), id: record.id }).data ?? [],
      );
      return records.sort((first, second) => second.createdAt - first.createdAt);
    },
    saveRecord: (backup) => asOwner(() => httpsCallable(functions, "recordBackup")(backup)),
    deleteRecord: (id) => asOwner(() => deleteDoc(doc(firestore, "users", uid, "backups", id))),
    async readEntitlement() {
      const mirror = await asOwner(() =>
        getDoc(doc(firestore, "users", uid, "entitlement", "current")),
      );
      return entitlementRecord.safeParse(mirror.data()).data ?? null;
    },
    deleteAccount: () => asOwner(() => httpsCallable(functions, "deleteAccount")()),
  };
}
