import { File, FileMode } from "expo-file-system";
// Only this download API reports the status and headers, which retries and versions need.
import { createDownloadResumable } from "expo-file-system/legacy";

import { cancelled } from "../model/failure";
import type { FileStore } from "../services/files";
import { fileAt, folderAt, writableFileAt } from "./locations";

function emptyFileAt(path: string): File {
  const file = writableFileAt(path);
  file.create({ overwrite: true });
  return file;
}

export const deviceFiles: FileStore = {
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async read(path, range) {
    if (!range) return fileAt(path).bytes();
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      handle.offset = range.start;
      return handle.readBytes(range.end - range.start);
    } finally {
      handle.close();
    }
  },
  write: async (path, bytes) => emptyFileAt(path).write(bytes),
  async openWriter(path) {
    const handle = emptyFileAt(path).open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  move: async (from, to) => fileAt(from).move(writableFileAt(to), { overwrite: true }),
  copy: async (from, to) => fileAt(from).copy(writableFileAt(to), { overwrite: true }),
  async remove(path) {
    const entry = folderAt(path).exists ? folderAt(path) : fileAt(path);
    if (entry.exists) entry.delete();
  },
  async list(path) {
    const folder = folderAt(path);
    const entries = folder.exists ? folder.list() : [];
    return entries
      .filter((entry) => entry instanceof File)
      .map(({ name, size }) => ({ name, size }));
  },
  uri: async (path) => fileAt(path).uri,
  async download({ url, path, headers, signal, onProgress }) {
    const task = createDownloadResumable(url, writableFileAt(path).uri, { headers }, (progress) =>
      onProgress({
        received: progress.totalBytesWritten,
        total: progress.totalBytesExpectedToWrite > 0 ? progress.totalBytesExpectedToWrite : null,
      }),
    );
    signal.addEventListener("abort", () => void task.cancelAsync());
    const reply = await task.downloadAsync();
    if (!reply) throw cancelled();
    const named = Object.entries(reply.headers).map(([name, value]) => [name.toLowerCase(), value]);
    return { status: reply.status, headers: Object.fromEntries(named) };
  },
};
