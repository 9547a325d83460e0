import { inflateSync } from "fflate";

import { Failure } from "../model/failure";
import type { FileStore } from "../services/files";
import { type Fingerprint, fingerprintOf, sameFingerprint } from "../storage/checksum";
import { damaged, requireWithinLimits } from "./manifest";

const END_RECORD = 0x06054b50;
const END_RECORD_64 = 0x06064b50;
const DIRECTORY_RECORD = 0x02014b50;
/** A 32-bit field with this value stands for a 64-bit one elsewhere. */
const WIDENED = 0xffffffff;
/** The end records, and the longest comment that can follow them. */
const TAIL_BYTES = 98 + 0xffff;
/** No part of a backup comes near this, and each part is read whole. */
const PART_LIMIT_BYTES = 64e6;
const [STORED, DEFLATED] = [0, 8];

type ZipEntry = Fingerprint & { name: string; read(): Promise<Uint8Array> };
type ReadView = (start: number, length: number) => Promise<DataView>;
type Placement = Fingerprint & {
  name: string;
  method: number;
  encrypted: boolean;
  packedSize: number;
  offset: number;
};

const wide = (view: DataView, at: number): number =>
  view.getUint32(at, true) + 2 ** 32 * view.getUint32(at + 4, true);
const bytesOf = (view: DataView, start: number = 0, length: number = view.byteLength): Uint8Array =>
  new Uint8Array(view.buffer, view.byteOffset + start, length);

async function readDirectory(read: ReadView, fileSize: number): Promise<DataView> {
  const tail = await read(Math.max(0, fileSize - TAIL_BYTES), Math.min(fileSize, TAIL_BYTES));
  let end = tail.byteLength - 22;
  while (end >= 0 && tail.getUint32(end, true) !== END_RECORD) end--;
  if (end < 0) throw new Failure("damaged", "This file is not a zip, or its end is missing.");
  const end64 = end - 76;
  const isWide = end64 >= 0 && tail.getUint32(end64, true) === END_RECORD_64;
  return isWide
    ? read(wide(tail, end64 + 48), wide(tail, end64 + 40))
    : read(tail.getUint32(end + 16, true), tail.getUint32(end + 12, true));
}

function placementAt(directory: DataView, at: number): Placement {
  if (directory.getUint32(at, true) !== DIRECTORY_RECORD)
    throw new RangeError("Not a directory record");
  const nameLength = directory.getUint16(at + 28, true);
  const narrow = [24, 20, 42].map((field) => directory.getUint32(at + field, true));
  let extra = at + 46 + nameLength;
  if (narrow.includes(WIDENED))
    while (directory.getUint16(extra, true) !== 1)
      extra += 4 + directory.getUint16(extra + 2, true);
  let widened = 0;
  const [size = 0, packedSize = 0, offset = 0] = narrow.map((value) =>
    value === WIDENED ? wide(directory, extra + 4 + 8 * widened++) : value,
  );
  return {
    name: new TextDecoder().decode(bytesOf(directory, at + 46, nameLength)).replaceAll("\\", "/"),
    encrypted: (directory.getUint16(at + 8, true) & 1) === 1,
    method: directory.getUint16(at + 10, true),
    crc32: directory.getUint32(at + 16, true),
    size,
    packedSize,
    offset,
  };
}

function placementsIn(directory: DataView): Placement[] {
  const placements: Placement[] = [];
  const lengthAt = (at: number): number =>
    [28, 30, 32].reduce((length, field) => length + directory.getUint16(at + field, true), 46);
  try {
    for (let at = 0; at < directory.byteLength; at += lengthAt(at))
      placements.push(placementAt(directory, at));
  } catch {
    throw damaged("its list of files cannot be read");
  }
  return placements;
}

function unpack(packed: Uint8Array, { method, size }: Placement): Uint8Array | null {
  try {
    return method === STORED ? packed : inflateSync(packed, { out: new Uint8Array(size) });
  } catch {
    return null;
  }
}

async function readEntry(read: ReadView, entry: Placement): Promise<Uint8Array> {
  if (entry.encrypted || ![STORED, DEFLATED].includes(entry.method)) {
    throw new Failure(
      "damaged",
      "This zip has a password or an unusual compression. Unpack it, and zip it again plainly.",
    );
  }
  const header = await read(entry.offset, 30);
  const packed = await read(
    entry.offset + 30 + header.getUint16(26, true) + header.getUint16(28, true),
    entry.packedSize,
  );
  const bytes = entry.size <= PART_LIMIT_BYTES && unpack(bytesOf(packed), entry);
  if (!bytes || !sameFingerprint(fingerprintOf(bytes), entry))
    throw damaged(`${entry.name} fails its checksum`);
  return bytes;
}

/** A zip's files, from its central directory. Each is checked against its CRC as it is read. */
export async function readZip(files: FileStore, path: string): Promise<ZipEntry[]> {
  const fileSize = (await files.size(path)) ?? 0;
  const read: ReadView = async (start, length) => {
    if (start + length > fileSize || length > PART_LIMIT_BYTES)
      throw damaged("part of it is missing");
    const bytes =
      length === 0 ? new Uint8Array() : await files.read(path, { start, end: start + length });
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  };
  // Zipping again adds folders, and Finder adds a shadow of every file.
  const placements = placementsIn(await readDirectory(read, fileSize)).filter(
    ({ name }) => !/\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store)/.test(name),
  );
  requireWithinLimits(placements);
  return placements.map((entry) => ({ ...entry, read: () => readEntry(read, entry) }));
}
