import assert from "node:assert/strict";
import { test } from "node:test";

import { backupWork } from "../../src/backup/backupWork";
import { backUp, listCopies } from "../../src/backup/copies";
import { listClipCards } from "../../src/db/repositories/clipCards";
import { addClip, ALL_CLIPS } from "../support/clips";
import { offlineRuntime } from "../support/runtime";
import { deviceWith, libraryOf, restoreZip, zipOf } from "./libraries";

const clipsOf = ({ db }) => listClipCards(db, ALL_CLIPS, 9);

test("a backup mends a missing and a cut image from an earlier copy, passing over a damaged one", async () => {
  const device = await deviceWith();
  await device.files.write("backups/backup-1-broken.zip", new Uint8Array(99));
  // After a restore the images have other names than they have in the copy.
  await restoreZip(device, await zipOf(device));
  const before = await libraryOf(device);
  const [clip] = await clipsOf(device);
  await device.files.remove(clip.pageImagePath);
  await device.files.write(clip.thumbnailPath, new Uint8Array());

  const zip = await zipOf(device);
  assert.deepEqual(await libraryOf(device), before);
  assert.deepEqual(await libraryOf(await restoreZip(await offlineRuntime(), zip)), before);
});

test("an image that no copy has is named, and all else is backed up and restores", async () => {
  const device = await deviceWith();
  const [clip] = await clipsOf(device);
  await addClip(device, { note: "whole" });
  const before = await libraryOf(device);
  const lostBytes = await device.files.read(clip.pageImagePath);
  await device.files.remove(clip.pageImagePath);

  await backupWork(device).backUpNow();
  assert.match(
    device.toasts.current.getState().text,
    /without 1 image .* hep-th\/9711200, page \d+/,
  );

  const restored = await restoreZip(await offlineRuntime(), await zipOf(device));
  const { pageImagePath } = (await clipsOf(restored)).find(({ id }) => id === clip.id);
  assert.equal(await restored.files.size(pageImagePath), null);
  await restored.files.write(pageImagePath, lostBytes);
  assert.deepEqual(await libraryOf(restored), before);
});

test("an image damaged at its full size is mended or left out, so the backup still restores", async () => {
  async function flipBit({ files }, path) {
    await files.write(
      path,
      (await files.read(path)).map((byte, at) => (at === 0 ? byte ^ 1 : byte)),
    );
  }
  const device = await deviceWith();
  const before = await libraryOf(device);
  const [clip] = await clipsOf(device);
  await backUp(device);
  await flipBit(device, clip.pageImagePath);
  const mended = await restoreZip(await offlineRuntime(), await zipOf(device));
  assert.deepEqual(await libraryOf(mended), before);
  assert.deepEqual(await libraryOf(device), before);

  await device.files.remove("backups");
  await flipBit(device, clip.pageImagePath);
  assert.deepEqual((await backUp(device)).lostImages, [clip.pageImagePath]);
  const rest = await restoreZip(await offlineRuntime(), await zipOf(device));
  assert.deepEqual(
    (await clipsOf(rest)).map(({ id, note }) => [id, note]),
    (await clipsOf(device)).map(({ id, note }) => [id, note]),
  );
});

test("a library that has lost its images can be replaced from a saved file", async () => {
  const other = await deviceWith({ bundles: ["Saved"] });
  const device = await deviceWith();
  await device.files.remove("clips");
  await restoreZip(device, await zipOf(other));
  assert.deepEqual(await libraryOf(device), await libraryOf(other));
  assert.deepEqual(
    (await listCopies(device)).map(({ kind }) => kind),
    ["safety"],
  );
});

test("an image that is there but cannot be read fails the backup", async () => {
  const device = await deviceWith();
  const files = { ...device.files, read: () => Promise.reject(new Error("The disk is busy")) };
  await assert.rejects(backUp({ ...device, files }), /disk is busy/);
  assert.deepEqual(await listCopies(device), []);
});
