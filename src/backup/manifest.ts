import { z } from "zod";

import { SCHEMA_VERSION } from "../db/migrate";
import { Failure } from "../model/failure";
import { countOf } from "../model/wording";

export const MANIFEST_NAME = "manifest.json";
const BYTE_LIMIT = 4e9;
const FILE_LIMIT = 60_000;

/** Every version of the format keeps these two, so that a newer backup is told from a damaged one. */
const identity = z.object({ app: z.literal("daysheaf"), schemaVersion: z.int().positive() });

const manifest = identity.extend({
  createdAt: z.int().min(0).max(8e15),
  deviceName: z.string(),
  /** Rows, by table. */
  counts: z.record(z.string(), z.int()),
  files: z.array(z.object({ name: z.string(), size: z.int(), crc32: z.int() })),
  /** Rows of the images table whose files the device no longer had. */
  lostImages: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifest>;

export const damaged = (reason: string): Failure =>
  new Failure("damaged", `This backup is damaged: ${reason}.`);
export const notABackup = (): Failure =>
  new Failure("damaged", "This zip is not a Daysheaf backup.");

export function requireWithinLimits(files: { size: number }[]): void {
  if (files.length > FILE_LIMIT)
    throw new Failure("too-large", "A backup can hold at most 60,000 files.");
  if (files.reduce((bytes, { size }) => bytes + size, 0) > BYTE_LIMIT)
    throw new Failure("too-large", "A backup can hold at most 4 GB.");
}

export function parseJsonFile(name: string, bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw damaged(`${name} cannot be read`);
  }
}

export function parseManifest(bytes: Uint8Array): Manifest {
  const json = parseJsonFile(MANIFEST_NAME, bytes);
  const version = identity.safeParse(json).data?.schemaVersion;
  if (!version) throw notABackup();
  if (version > SCHEMA_VERSION)
    throw new Failure("newer-schema", "Update the app to restore this backup");
  const { data } = manifest.safeParse(json);
  if (!data) throw damaged("its manifest is incomplete");
  return data;
}

export function describeContents({ counts }: Manifest): string {
  return [
    countOf(counts.clips ?? 0, "clip"),
    countOf(counts.ink_strokes ?? 0, "ink stroke"),
    countOf(counts.bundles ?? 0, "bundle"),
    `${countOf(counts.read_next ?? 0, "paper")} in Read Next`,
    countOf(counts.authors ?? 0, "author"),
    countOf(counts.followed_subjects ?? 0, "subject"),
  ].join(", ");
}
