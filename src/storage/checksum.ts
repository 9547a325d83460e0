import { buf } from "crc-32";

export type Fingerprint = { size: number; crc32: number };

/** The size and the CRC that a zip records for these bytes. */
export function fingerprintOf(bytes: Uint8Array): Fingerprint {
  return { size: bytes.length, crc32: buf(bytes) >>> 0 };
}

export function sameFingerprint(first: Fingerprint, second: Fingerprint): boolean {
  return first.size === second.size && first.crc32 === second.crc32;
}
