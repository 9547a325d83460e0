import { Zip, type ZipInputFile } from "fflate";

import type { FileWriter } from "../services/files";

export type ZipWriter = {
  add(name: string, bytes: Uint8Array, crc32: number): Promise<void>;
  finish(): Promise<void>;
};

/** Streams uncompressed entries to a file, holding one at a time. JPEGs do not shrink, and their CRCs are known. */
export function zipWriter(file: FileWriter): ZipWriter {
  const pending: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pending.push(chunk);
  });

  async function flush(): Promise<void> {
    for (const chunk of pending.splice(0)) await file.write(chunk);
  }

  return {
    add(filename, bytes, crc) {
      const entry: ZipInputFile = { filename, size: bytes.length, crc, compression: 0 };
      zip.add(entry);
      entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
      return flush();
    },
    finish() {
      zip.end();
      return flush();
    },
  };
}
