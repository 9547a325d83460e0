import assert from "node:assert/strict";
import { test } from "node:test";
import { isDeepStrictEqual } from "node:util";

import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { listCopies } from "../../src/backup/copies";
import { requireWithinLimits } from "../../src/backup/manifest";
import { SCHEMA_VERSION } from "../../src/db/migrate";
import { renameImages } from "../../src/db/repositories/images";
import { strokeThrough } from "../support/clips";
import { atEveryWrite } from "../support/faults";
import { holds, resultOrRefusal } from "../support/property";
import { offlineRuntime } from "../support/runtime";
import { deviceWith, libraryOf, restoreZip, zipOf } from "./libraries";

const OTHER = { subjects: ["gr-qc"], clips: [{ note: "mine" }], bundles: ["Mine"], citations: [7] };

function withManifest(zip, change) {
  const files = unzipSync(zip);
  const manifest = JSON.parse(strFromU8(files["manifest.json"]));
  return zipSync({
    ...files,
    "manifest.json": strToU8(JSON.stringify({ ...manifest, ...change(manifest) })),
  });
}

async function backedUp() {
  const source = await deviceWith();
  return { zip: await zipOf(source), saved: await libraryOf(source) };
}

test("any library comes back equal on another device, items beyond the free limits included", () => {
  const text = fc.string({ unit: "grapheme", maxLength: 8 });
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const clip = fc.record({
    arxivId: fc.constantFrom("0704.0001", "2301.10000", "hep-th/9711200"),
    note: fc.oneof(text, fc.constantFrom("123", "null", '{"a":1}', "'); DROP TABLE clips; --")),
    text,
    width: fc.double({ min: 100, max: 900, noNaN: true }),
    image: fc.oneof(
      fc.uint8Array(),
      fc.constant(strToU8("PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06")),
    ),
    strokes: fc.array(
      fc
        .array(fc.tuple(fraction, fraction), { minLength: 1 })
        .map((points) => strokeThrough(...points)),
      { maxLength: 3 },
    ),
  });
  const library = fc.record({
    clips: fc.array(clip, { maxLength: 5 }),
    bundles: fc.array(text, { maxLength: 5 }),
    citations: fc.array(fc.nat(), { maxLength: 5 }),
  });
  return holds(
    fc.asyncProperty(library, library, async (contents, replaced) => {
      const source = await deviceWith(contents);
      assert.deepEqual(
        await libraryOf(await restoreZip(await deviceWith(replaced), await zipOf(source))),
        await libraryOf(source),
      );
    }),
    30,
  );
});

test("100 bit flips and 50 truncations each give a refusal or the identical library", async () => {
  const { zip, saved } = await backedUp();
  async function check(bytes) {
    const device = await deviceWith(OTHER);
    const before = await libraryOf(device);
    const restored = await resultOrRefusal(() => restoreZip(device, bytes));
    assert.deepEqual(await libraryOf(device), restored ? saved : before);
  }
  const position = fc.noBias(fc.nat(zip.length - 1));
  await holds(
    fc.asyncProperty(position, fc.nat(7), (at, bit) => check(zip.with(at, zip[at] ^ (1 << bit)))),
    100,
  );
  await holds(
    fc.asyncProperty(position, (end) => check(zip.slice(0, end))),
    50,
  );
});

test("a failure or a kill at any write of a restore leaves the old library or the new one, whole", async () => {
  const { zip, saved } = await backedUp();
  let before;
  async function setUp() {
    const device = await deviceWith(OTHER);
    before = await libraryOf(device);
    return device;
  }
  await atEveryWrite(
    setUp,
    (device) => restoreZip(device, zip),
    async (device, finished, when) => {
      const after = await libraryOf(device);
      assert.ok(
        isDeepStrictEqual(after, saved) || (!finished && isDeepStrictEqual(after, before)),
        when,
      );
      assert.equal((await device.files.list("clips")).length, 2, when);
    },
  );
});

test("a restore keeps a safety copy, from which the old library comes back", async () => {
  const device = await deviceWith(OTHER);
  const before = await libraryOf(device);
  await restoreZip(device, (await backedUp()).zip);
  const [{ id, kind }] = await listCopies(device);
  await restoreZip(device, await device.files.read(await device.backupStore.get(id)));
  assert.deepEqual([kind, await libraryOf(device)], ["safety", before]);
});

for (const [tool, rename, extras] of [
  ["Files", (name) => `Sauvegarde été/${name}`, { "Sauvegarde été/": new Uint8Array() }],
  [
    "Finder",
    (name) => `backup/${name}`,
    { "__MACOSX/backup/._manifest.json": strToU8("x"), "backup/.DS_Store": strToU8("x") },
  ],
  [
    "Windows",
    (name) => `backup (1)/${name}`.replaceAll("/", "\\"),
    { "backup (1)\\clips\\Thumbs.db": strToU8("x") },
  ],
]) {
  test(`unpacked and zipped again as ${tool} does it, a backup restores the same library`, async () => {
    const { zip, saved } = await backedUp();
    const entries = Object.entries(unzipSync(zip))
      .reverse()
      .map(([name, bytes]) => [rename(name), bytes]);
    assert.deepEqual(
      await libraryOf(
        await restoreZip(
          await offlineRuntime(),
          zipSync({ ...extras, ...Object.fromEntries(entries) }),
        ),
      ),
      saved,
    );
  });
}

test("a newer schema is refused, and an older one goes through the migrations", async () => {
  const { zip, saved } = await backedUp();
  const device = await offlineRuntime();
  await assert.rejects(
    restoreZip(
      device,
      withManifest(zip, () => ({ schemaVersion: SCHEMA_VERSION + 1, files: "changed" })),
    ),
    { message: "Update the app to restore this backup" },
  );

  const fromBeforeBundles = withManifest(zip, ({ files, counts }) => {
    const isLater = (name) => /bundle|read_next|author|tracked|citation/.test(name);
    return {
      schemaVersion: 5,
      files: files.filter(({ name }) => !isLater(name)),
      counts: Object.fromEntries(Object.entries(counts).filter(([name]) => !isLater(name))),
    };
  });
  assert.deepEqual(await libraryOf(await restoreZip(device, fromBeforeBundles)), {
    ...saved,
    bundles: [],
    readNext: [],
    authors: [],
  });
});

test("names inside a zip never choose where a file is written", async () => {
  const source = await deviceWith();
  await source.files.write(
    "../../elsewhere.jpg",
    await source.files.read([...source.files.contents.keys()][0]),
  );
  await renameImages(source.db, [[[...source.files.contents.keys()][0], "../../elsewhere.jpg"]]);
  const device = await restoreZip(await offlineRuntime(), await zipOf(source));
  await device.files.remove("tmp");
  for (const path of device.files.contents.keys()) assert.match(path, /^clips\/[\w-]+\.jpg$/);
  assert.deepEqual(await libraryOf(device), await libraryOf(source));
});

test("what is not one backup is refused by name", async () => {
  const files = unzipSync((await backedUp()).zip);
  const withoutImages = Object.fromEntries(
    Object.entries(files).filter(([name]) => !name.endsWith(".jpg")),
  );
  for (const [bytes, message] of [
    [new Uint8Array(), /not a zip/],
    [strToU8("%PDF-1.5 and so on, for a good many bytes"), /not a zip/],
    [zipSync({ "manifest.json": strToU8("{}") }), /not a Daysheaf backup/],
    [zipSync({ a: files, b: files }), /more than one backup/],
    [zipSync(withoutImages), /\.jpg is missing/],
    [
      zipSync(
        Object.fromEntries(
          Array.from({ length: 60_001 }, (_, place) => [`f${place}`, new Uint8Array()]),
        ),
        { level: 0 },
      ),
      /60,000 files/,
    ],
  ]) {
    await assert.rejects(restoreZip(await offlineRuntime(), bytes), message);
  }
});

test("4 GB in 60,000 files is within the limits, and one byte more is not", () => {
  const files = Array.from({ length: 60_000 }, (_, place) => ({ size: place === 0 ? 4e9 : 0 }));
  requireWithinLimits(files);
  assert.throws(() => requireWithinLimits(files.with(1, { size: 1 })), /4 GB/);
});
