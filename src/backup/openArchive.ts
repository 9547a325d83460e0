import { Failure } from "../model/failure";
import type { FileStore } from "../services/files";
import { type Fingerprint, sameFingerprint } from "../storage/checksum";
import { damaged, type Manifest, MANIFEST_NAME, notABackup, parseManifest } from "./manifest";
import { readZip } from "./zipReader";

export type Archive = {
  manifest: Manifest;
  read(name: string, expected: Fingerprint): Promise<Uint8Array>;
};

/** Reads a backup's manifest. It may sit in any folder, as it does once the zip has been unpacked and zipped again. */
export async function openArchive(files: FileStore, path: string): Promise<Archive> {
  const entries = await readZip(files, path);
  const [manifestEntry, another] = entries.filter(({ name }) =>
    `/${name}`.endsWith(`/${MANIFEST_NAME}`),
  );
  if (!manifestEntry) throw notABackup();
  if (another)
    throw new Failure(
      "damaged",
      "This zip holds more than one backup. Zip the one that you want by itself.",
    );

  const root = manifestEntry.name.slice(0, -MANIFEST_NAME.length);
  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  return {
    manifest: parseManifest(await manifestEntry.read()),
    async read(name, expected) {
      const entry = byName.get(root + name);
      if (!entry || !sameFingerprint(entry, expected))
        throw damaged(`${name} is ${entry ? "not as it was saved" : "missing"}`);
      return entry.read();
    },
  };
}
