import { HttpsError, onCall } from "firebase-functions/v2/https";
import { z } from "zod";

import { callerDocument } from "./caller";

/** The app's newest schema. Raise and deploy it before releasing an app with a new migration. */
const NEWEST_SCHEMA_VERSION = 8;

const backup = z.strictObject({
  id: z.string().regex(/^[a-z\d][\w-]{0,79}$/i),
  createdAt: z.int().min(0).max(8e15),
  sizeBytes: z.int().positive(),
  deviceName: z.string().max(300),
  schemaVersion: z.int().positive(),
});

/** Checks a backup and writes its record. Repeating a call is harmless. Backups are free, so the entitlement is only reported. */
export const recordBackup = onCall(async (request): Promise<{ subscribed: boolean }> => {
  const user = await callerDocument(request);
  const { data, error } = backup.safeParse(request.data);
  if (error) throw new HttpsError("invalid-argument", z.prettifyError(error));
  const { id, ...record } = data;
  if (record.schemaVersion > NEWEST_SCHEMA_VERSION)
    throw new HttpsError("failed-precondition", "Unknown schema version.");

  await user
    .collection("backups")
    .doc(id)
    .set({ ...record, storagePath: `backups/${id}.zip` });
  const entitlement = (await user.collection("entitlement").doc("current").get()).data();
  return {
    subscribed: entitlement?.active === true && Date.now() < (entitlement.expiresAt ?? Infinity),
  };
});
