import assert from "node:assert/strict";
import { test } from "node:test";

import { setLogLevel } from "firebase/firestore";

import { firestoreFor } from "./environment";

setLogLevel("silent");

const OWNER_MAY = {
  "users/owner": [],
  "users/owner/backups/one": ["get", "list", "delete"],
  "users/owner/backups/one/parts/one": [],
  "users/owner/entitlement/current": ["get"],
  "users/owner/entitlement/other": [],
  "users/owner/roles/admin": [],
  "elsewhere/owner": [],
};

function isAllowed(request) {
  return request.then(
    () => true,
    (error) => (assert.equal(error.code, "permission-denied"), false),
  );
}

for (const [path, ownerMay] of Object.entries(OWNER_MAY)) {
  test(`${path}: its owner may ${ownerMay.join(", ") || "do nothing"}, and nobody else anything`, async (t) => {
    const { as, seed } = await firestoreFor(t);
    const clients = [null, "stranger", "owner"].map((uid) => ({
      uid,
      document: as(uid).doc(path),
    }));
    for (const { uid, document } of clients)
      assert.equal(await isAllowed(document.set({ active: true })), false, `create as ${uid}`);

    await seed(path, { active: false });
    for (const { uid, document } of clients) {
      const operations = {
        get: () => document.get(),
        list: () => document.parent.get(),
        listEveryones: () => document.firestore.collectionGroup(document.parent.id).get(),
        update: () => document.update({ active: true }),
        delete: () => document.delete(),
      };
      const allowed = [];
      for (const [name, operation] of Object.entries(operations))
        if (await isAllowed(operation())) allowed.push(name);
      assert.deepEqual(allowed, uid === "owner" ? ownerMay : [], `as ${uid}`);
    }
  });
}
