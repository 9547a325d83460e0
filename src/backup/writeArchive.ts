import type { Sql } from "../db/database";
import { SCHEMA_VERSION } from "../db/migrate";
import { findClipByImage } from "../db/repositories/clips";
import { listImages, type StoredImage } from "../db/repositories/images";
import { LIBRARY_TABLES, readInParts } from "../db/repositories/libraryTables";
import { breathe } from "../model/breathe";
import { Failure } from "../model/failure";
import type { Runtime } from "../runtime/runtime";
import { fingerprintOf } from "../storage/checksum";
import { type Manifest, MANIFEST_NAME, requireWithinLimits } from "./manifest";
import { type ZipWriter, zipWriter } from "./zipWriter";

export type OnProgress = (fraction: number) => void;

export const tableFolder = (table: string): string => `library/${table}/`;

async function addJson(
  zip: ZipWriter,
  name: string,
  value: unknown,
): Promise<Manifest["files"][number]> {
  const bytes = new TextEncoder().encode(JSON.stringify(value));
  const fingerprint = fingerprintOf(bytes);
  await zip.add(name, bytes, fingerprint.crc32);
  return { name, ...fingerprint };
}

async function addTables(sql: Sql, zip: ZipWriter, { counts, files }: Manifest): Promise<void> {
  for (const table of LIBRARY_TABLES) {
    let part = 0;
    counts[table.name] = await readInParts(
      sql,
      table,
      async (rows) =>
        void files.push(await addJson(zip, `${tableFolder(table.name)}${++part}.json`, rows)),
    );
  }
}

async function readImage({ db, files }: Runtime, { path, size }: StoredImage): Promise<Uint8Array> {
  const bytes = await files.read(path).catch(() => null);
  if (bytes?.length === size) return bytes;
  const clip = await findClipByImage(db, path);
  if (!clip) throw new Failure("changed", "The library changed while it was being copied.");
  throw new Failure(
    "damaged",
    `The clip of ${clip.arxivId}, page ${clip.pageNumber}, has lost its image. Delete it and clip the page again.`,
  );
}

/** Writes the whole library to a zip at `path`. */
export async function writeArchive(
  runtime: Runtime,
  path: string,
  createdAt: number,
  onProgress?: OnProgress,
): Promise<Manifest> {
  const manifest: Manifest = {
    app: "daysheaf",
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    deviceName: runtime.deviceName,
    counts: {},
    files: [],
  };
  const file = await runtime.files.openWriter(path);
  try {
    const zip = zipWriter(file);
    const images = await runtime.db.transaction((sql) =>
      addTables(sql, zip, manifest).then(() => listImages(sql)),
    );
    for (const { path: name, size, crc32 } of images) manifest.files.push({ name, size, crc32 });
    requireWithinLimits([...manifest.files, await addJson(zip, MANIFEST_NAME, manifest)]);

    for (const [place, image] of images.entries()) {
      await zip.add(image.path, await readImage(runtime, image), image.crc32);
      onProgress?.((place + 1) / images.length);
      await breathe();
    }
    await zip.finish();
    return manifest;
  } finally {
    await file.close();
  }
}

/** Equal for two copies of a library that the user has not changed between them. */
export function contentDigest({ files }: Manifest): string {
  const folders = LIBRARY_TABLES.filter(({ origin }) => origin !== "noted").map(({ name }) =>
    tableFolder(name),
  );
  return files
    .filter(({ name }) => folders.some((folder) => name.startsWith(folder)))
    .map(({ crc32 }) => crc32.toString(36))
    .join();
}
