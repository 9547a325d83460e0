import { findClipByImage } from "../db/repositories/clips";
import type { StoredImage } from "../db/repositories/images";
import { Failure, isFailure } from "../model/failure";
import type { Runtime } from "../runtime/runtime";
import type { Fingerprint } from "../storage/checksum";
import { openArchive } from "./openArchive";

type Spares = Map<string, (() => Promise<Uint8Array>)[]>;

/** A restore renames images, so a copy's are known by their content. */
const keyOf = ({ size, crc32 }: Fingerprint): string => `${size}:${crc32}`;

const passOverDamage = (error: unknown): Promise<null> =>
  isFailure(error, "damaged", "newer-schema") ? Promise.resolve(null) : Promise.reject(error);

async function listSpares({ backupStore, files }: Runtime): Promise<Spares> {
  const spares: Spares = new Map();
  for (const { id } of await backupStore.list()) {
    const path = await backupStore.get(id);
    const archive = path && (await openArchive(files, path).catch(passOverDamage));
    if (!archive) continue;
    for (const file of archive.manifest.files)
      spares.set(keyOf(file), [
        ...(spares.get(keyOf(file)) ?? []),
        () => archive.read(file.name, file),
      ]);
  }
  return spares;
}

/** Reads clip images for one backup. A missing or damaged file is mended from a stored copy; null if none has it. */
export function imageReader(runtime: Runtime): (image: StoredImage) => Promise<Uint8Array | null> {
  const { db, files, sha256 } = runtime;
  let spares: Spares | undefined;

  async function mend(image: StoredImage): Promise<Uint8Array | null> {
    if (!(await findClipByImage(db, image.path)))
      throw new Failure("changed", "The library changed while it was being copied.");
    spares ??= await listSpares(runtime);
    for (const readSpare of spares.get(keyOf(image)) ?? []) {
      const bytes = await readSpare().catch(passOverDamage);
      if (bytes) return files.write(image.path, bytes).then(() => bytes);
    }
    return null;
  }

  return async (image) => {
    const bytes = await files
      .read(image.path)
      // A file that is there but cannot be read now is a failed backup, not a lost image.
      .catch(async (error) =>
        (await files.size(image.path)) === null ? null : Promise.reject(error),
      );
    // A restore refuses the whole backup over one bad image, so none may go in unchecked.
    return bytes && (await sha256(bytes)) === image.sha256 ? bytes : mend(image);
  };
}
