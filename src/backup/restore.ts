import { z } from "zod";

import type { Sql } from "../db/database";
import { migrate } from "../db/migrate";
import { imagePath, listImages, renameImages } from "../db/repositories/images";
import {
  LIBRARY_TABLES,
  replaceLibrary,
  type Row,
  writeRows,
} from "../db/repositories/libraryTables";
import { withStaging } from "../db/staging";
import { breathe } from "../model/breathe";
import { commitWithFiles } from "../runtime/commitWithFiles";
import type { Runtime } from "../runtime/runtime";
import { makeCopy, pruneCopies } from "./copies";
import { damaged, parseJsonFile } from "./manifest";
import type { Archive } from "./openArchive";
import { type OnProgress, tableFolder } from "./writeArchive";

/** The tables' own types and keys check the values. */
const rowList = z.array(z.looseObject({}));

/** Rebuilds the backup's library at its own schema version, then brings it up to ours. */
async function stageRows(staging: Sql, { manifest, read }: Archive): Promise<void> {
  await migrate(staging, manifest.schemaVersion);
  for (const table of LIBRARY_TABLES) {
    let count = 0;
    for (const file of manifest.files.filter(({ name }) =>
      name.startsWith(tableFolder(table.name)),
    )) {
      const rows = rowList.safeParse(parseJsonFile(file.name, await read(file.name, file))).data;
      if (!rows) throw damaged(`${file.name} holds no rows`);
      await writeRows(staging, table, rows as Row[]);
      count += rows.length;
    }
    if (count !== (manifest.counts[table.name] ?? 0))
      throw damaged(`rows of ${table.name} are missing`);
  }
  await migrate(staging);
}

/** Checks all of a backup, keeps a safety copy, then replaces the library in one transaction. */
export async function restoreArchive(
  runtime: Runtime,
  archive: Archive,
  onProgress?: OnProgress,
): Promise<void> {
  await withStaging(await runtime.connectSql("staging"), async (staging) => {
    await staging.transaction((sql) => stageRows(sql, archive));
    // Every image gets a new name of our own, so nothing in the zip chooses where a file is written.
    const images = (await listImages(staging)).map((image) => ({
      ...image,
      newPath: imagePath(runtime.newId()),
    }));
    await renameImages(
      staging,
      images.map(({ path, newPath }) => [path, newPath]),
    );

    const lost = new Set(archive.manifest.lostImages);
    await commitWithFiles(runtime, {
      adds: images.map(({ newPath }) => newPath),
      async write() {
        for (const [place, image] of images.entries()) {
          if (!lost.has(image.path))
            await runtime.files.write(image.newPath, await archive.read(image.path, image));
          onProgress?.((0.7 * (place + 1)) / images.length);
          await breathe();
        }
        await makeCopy(runtime, "safety", (fraction) => onProgress?.(0.7 + 0.25 * fraction));
      },
      async commit(sql) {
        const replaced = await listImages(sql);
        await replaceLibrary(sql, staging);
        return replaced.map(({ path }) => path);
      },
    });
  });
  await pruneCopies(runtime, "safety");
}
