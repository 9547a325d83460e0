import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { deleteApp } from "firebase/app";
import { connectFunctionsEmulator, httpsCallable } from "firebase/functions";

import { freePort } from "../../dev/ports";
import { connectToEmulators } from "../../dev/standIns/firebase";
import { sendPendingRecords } from "../../src/account/pendingRecords";
import { accountSession } from "../../src/account/session";
import { backUp } from "../../src/backup/copies";
import { findEntitlement } from "../../src/billing/subscription";
import { SCHEMA_VERSION } from "../../src/db/migrate";
import { listPendingRecords } from "../../src/db/repositories/backups";
import { addClip } from "../support/clips";
import { emulatorPorts, freshLogin } from "../support/emulators";
import { onlineRuntime } from "../support/runtime";
import { firestoreFor } from "./environment";

const BACKUP = {
  id: "backup-1-a",
  createdAt: 1,
  sizeBytes: 10,
  deviceName: "Test device",
  schemaVersion: SCHEMA_VERSION,
};
const ENTITLEMENT = { productId: "yearly", active: true, expiresAt: null };

async function signedIn(t) {
  const parts = connectToEmulators(emulatorPorts(), randomUUID());
  t.after(() => deleteApp(parts.auth.app));
  const { runtime } = await onlineRuntime(t, { cloud: { connect: () => parts } });
  const session = accountSession(runtime);
  const login = freshLogin();
  const { user } = await session.onlineClient().createAccount(...login);
  const recordIds = async () =>
    (await session.asUser((data) => data.listRecords())).map(({ id }) => id);
  const call = async (name, data?) => (await httpsCallable(parts.functions, name)(data)).data;
  return { runtime, session, parts, login, uid: user.uid, recordIds, call };
}

test("recordBackup checks the backup, can be repeated, and reports the entitlement without needing it", async (t) => {
  const { call, session, uid } = await signedIn(t);
  const { seed, as } = await firestoreFor(t);
  assert.deepEqual(await call("recordBackup", BACKUP), { subscribed: false });
  await seed(`users/${uid}/entitlement/current`, ENTITLEMENT);
  assert.deepEqual(await call("recordBackup", BACKUP), { subscribed: true });

  await assert.rejects(
    call("recordBackup", { ...BACKUP, id: "newer", schemaVersion: SCHEMA_VERSION + 1 }),
    { code: "functions/failed-precondition" },
  );
  for (const change of [{ id: "a/b/c" }, { schemaVersion: "1" }, { active: true }]) {
    await assert.rejects(call("recordBackup", { ...BACKUP, ...change }), {
      code: "functions/invalid-argument",
    });
  }
  const { docs } = await as(uid).collection(`users/${uid}/backups`).get();
  assert.deepEqual(
    docs.map((record) => ({ id: record.id, ...record.data() })),
    [{ ...BACKUP, storagePath: "backups/backup-1-a.zip" }],
  );

  await session.signOut();
  await assert.rejects(call("recordBackup", BACKUP), { code: "functions/unauthenticated" });
});

test("deleteAccount removes the user's records and sign-in, and its old token writes nothing", async (t) => {
  const { call, session, login, uid } = await signedIn(t);
  await call("recordBackup", BACKUP);
  await call("deleteAccount");
  await assert.rejects(call("recordBackup", BACKUP), { code: "functions/unauthenticated" });
  assert.equal(
    (await (await firestoreFor(t)).as(uid).collection(`users/${uid}/backups`).get()).size,
    0,
  );
  await assert.rejects(session.onlineClient().signIn(...login), /email or the password is wrong/);
});

test("a record that cannot be sent stays pending for its own user, and a pruned backup's record goes", async (t) => {
  const { runtime, session, parts, login, uid, recordIds } = await signedIn(t);
  await addClip(runtime);
  connectFunctionsEmulator(parts.functions, "127.0.0.1", await freePort());
  const { id: first } = await backUp(runtime);
  await sendPendingRecords(runtime);
  connectFunctionsEmulator(parts.functions, "127.0.0.1", emulatorPorts().functions);

  await session.onlineClient().createAccount(...freshLogin());
  await sendPendingRecords(runtime);
  assert.deepEqual(
    [await recordIds(), (await listPendingRecords(runtime.db, uid)).length],
    [[], 1],
  );

  await session.onlineClient().signIn(...login);
  await sendPendingRecords(runtime);
  assert.deepEqual(await recordIds(), [first]);

  const { id: second } = await backUp(runtime);
  await sendPendingRecords(runtime);
  assert.deepEqual([await recordIds(), await listPendingRecords(runtime.db, uid)], [[second], []]);
});

test("the server's entitlement counts while its user is signed in, offline too", async (t) => {
  const { runtime, session, uid } = await signedIn(t);
  assert.equal(await findEntitlement(runtime), null);
  await (await firestoreFor(t)).seed(`users/${uid}/entitlement/current`, ENTITLEMENT);
  assert.deepEqual(await findEntitlement(runtime), ENTITLEMENT);
  runtime.network.online = false;
  assert.deepEqual(await findEntitlement(runtime), ENTITLEMENT);
  await session.signOut();
  assert.equal(await findEntitlement(runtime), null);
});
