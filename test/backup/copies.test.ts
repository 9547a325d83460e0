import assert from "node:assert/strict";
import { test } from "node:test";

import { startPreviewServer } from "../../dev/server/previewServer";
import { serverBackupStore } from "../../dev/standIns/backupStore";
import { backupWork } from "../../src/backup/backupWork";
import { backUp, listCopies } from "../../src/backup/copies";
import { markDaysRead } from "../../src/db/repositories/readDays";
import { deviceBackupStore } from "../../src/storage/deviceBackupStore";
import { addClip } from "../support/clips";
import { atEveryWrite, faultyRuntime } from "../support/faults";
import { memoryFiles } from "../support/memoryFiles";
import { offlineRuntime } from "../support/runtime";
import { deviceWith, libraryOf, restoreZip } from "./libraries";

async function foregroundAfter(runtime, hours) {
  runtime.clock.time += hours * 3_600_000;
  await backupWork(runtime).backUpIfDue();
  return (await listCopies(runtime)).map(({ id }) => id);
}

for (const [name, open] of Object.entries({
  shipped: async (files) => deviceBackupStore(files),
  async preview(files, t) {
    const server = await startPreviewServer({});
    t.after(server.close);
    return serverBackupStore(files, server.origin);
  },
})) {
  test(`the ${name} BackupStore puts, lists, gets and removes`, async (t) => {
    const files = memoryFiles();
    const store = await open(files, t);
    assert.deepEqual([await store.list(), await store.get("one")], [[], null]);
    for (const [id, bytes] of [
      ["one", [9]],
      ["two", [1, 2]],
      ["one", [3, 4, 5]],
    ]) {
      await files.write("tmp/new.zip", bytes);
      await store.put(id, "tmp/new.zip");
      await files.remove("tmp");
    }
    assert.deepEqual([...(await files.read(await store.get("one")))], [3, 4, 5]);
    for (const id of ["two", "missing"]) await store.remove(id);
    assert.deepEqual(
      [await store.list(), await store.get("two")],
      [[{ id: "one", sizeBytes: 3 }], null],
    );
  });
}

test("a backup is made at the first foreground after 24 hours, and the last 7 are kept", async () => {
  const runtime = await deviceWith();
  const [first] = await foregroundAfter(runtime, 0);
  await addClip(runtime);
  assert.deepEqual(await foregroundAfter(runtime, 23.9), [first]);
  const made = [];
  for (let day = 0; day < 8; day++)
    made.unshift((await addClip(runtime).then(() => foregroundAfter(runtime, 24)))[0]);
  assert.deepEqual(await foregroundAfter(runtime, 0), made.slice(0, 7));
});

test("an unchanged library replaces its own last copy, and an empty one makes none", async () => {
  const runtime = await deviceWith();
  const [first] = await foregroundAfter(runtime, 0);
  await addClip(runtime);
  for (let day = 10; day < 20; day++)
    await markDaysRead(runtime.db, [`2027-01-${day}`]).then(() => foregroundAfter(runtime, 24));
  assert.deepEqual(
    (await listCopies(runtime)).map(({ id, createdAt }) => id === first || createdAt),
    [runtime.clock.now(), true],
  );

  assert.deepEqual(
    await foregroundAfter(await deviceWith({ clips: [], bundles: [], citations: [] }), 48),
    [],
  );
});

test("a failure shows Backup failed, and its Retry makes the backup", async () => {
  const device = await faultyRuntime(await deviceWith());
  await device.run("full", 0, (runtime) => foregroundAfter(runtime, 0));
  const { text, action } = device.runtime.toasts.current.getState();
  await action.run();
  assert.deepEqual(
    [
      text,
      (await listCopies(device.runtime)).length,
      backupWork(device.runtime).state.getState().failure,
    ],
    ["Backup failed", 1, null],
  );
});

test("a failure or a kill at any write of a backup leaves the library, and a whole copy of it", async () => {
  let before;
  async function setUp() {
    const device = await deviceWith();
    await backUp(device);
    before = await libraryOf(device);
    return device;
  }
  await atEveryWrite(
    setUp,
    (device) => backUp(device),
    async (device, _, when) => {
      const copies = await listCopies(device);
      assert.deepEqual([await libraryOf(device), copies.length > 0], [before, true], when);
      for (const { id } of copies) {
        const zip = await device.files.read(await device.backupStore.get(id));
        assert.deepEqual(
          await libraryOf(await restoreZip(await offlineRuntime(), zip)),
          before,
          when,
        );
      }
    },
  );
});
