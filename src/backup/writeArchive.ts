import type { Sql } from "../db/database";
import { SCHEMA_VERSION } from "../db/migrate";
import { listImages } from "../db/repositories/images";
import { LIBRARY_TABLES, readInParts } from "../db/repositories/libraryTables";
import { breathe } from "../model/breathe";
import type { Runtime } from "../runtime/runtime";
import { fingerprintOf } from "../storage/checksum";
import { imageReader } from "./imageReader";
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
    lostImages: [],
  };
  const file = await runtime.files.openWriter(path);
  try {
    const zip = zipWriter(file);
    const images = await runtime.db.transaction((sql) =>
      addTables(sql, zip, manifest).then(() => listImages(sql)),
    );
    requireWithinLimits([...manifest.files, ...images]);

    const readImage = imageReader(runtime);
    for (const [place, image] of images.entries()) {
      const { path: name, size, crc32 } = image;
      const bytes = await readImage(image);
      if (bytes) {
        await zip.add(name, bytes, crc32);
        manifest.files.push({ name, size, crc32 });
      } else manifest.lostImages.push(name);
      onProgress?.((place + 1) / images.length);
      await breathe();
    }
    requireWithinLimits([...manifest.files, await addJson(zip, MANIFEST_NAME, manifest)]);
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
