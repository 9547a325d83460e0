import { imagePath, type StoredImage } from "../db/repositories/images";
import type { Runtime } from "../runtime/runtime";
import { fingerprintOf } from "../storage/checksum";

/** The row for a new image: a path of its own, and the checksums that backups will need. */
export async function describeImage(
  { newId, sha256 }: Runtime,
  bytes: Uint8Array,
): Promise<StoredImage> {
  return { path: imagePath(newId()), ...fingerprintOf(bytes), sha256: await sha256(bytes) };
}
