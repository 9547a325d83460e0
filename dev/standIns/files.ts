import type { FileStore } from "../../src/services/files";
import { downloadWithFetch } from "./downloadWithFetch";

type MovableHandle = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

async function folderAt(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of ["files", ...names])
    folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function placeOf(
  path: string,
  create: boolean,
): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split("/");
  return [await folderAt(names.slice(0, -1), create), names.at(-1) ?? ""];
}

async function handleAt(path: string, create: boolean): Promise<FileSystemFileHandle> {
  const [folder, name] = await placeOf(path, create);
  return folder.getFileHandle(name, { create });
}

const blobAt = async (path: string): Promise<File> => (await handleAt(path, false)).getFile();

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await blob.stream().pipeTo(await (await handleAt(path, true)).createWritable());
}

function ifMissing<Value>(value: Value): (error: DOMException) => Value {
  return (error) => {
    if (error.name !== "NotFoundError") throw error;
    return value;
  };
}

async function listFolder(path: string): ReturnType<FileStore["list"]> {
  const files: Promise<File>[] = [];
  for await (const entry of (await folderAt(path.split("/"), false)).values()) {
    if (entry instanceof FileSystemFileHandle) files.push(entry.getFile());
  }
  return (await Promise.all(files)).map(({ name, size }) => ({ name, size }));
}

/** The app's files, in the browser's origin-private file system. */
export const browserFiles: FileStore = {
  size: (path) => blobAt(path).then(({ size }) => size, ifMissing(null)),
  read: async (path, range) =>
    new Uint8Array(await (await blobAt(path)).slice(range?.start, range?.end).arrayBuffer()),
  write: (path, bytes) => writeBlob(path, new Blob([bytes as Uint8Array<ArrayBuffer>])),
  async openWriter(path) {
    const stream = await (await handleAt(path, true)).createWritable();
    return {
      write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      close: () => stream.close(),
    };
  },
  move: async (from, to) =>
    ((await handleAt(from, false)) as MovableHandle).move(...(await placeOf(to, true))),
  copy: async (from, to) => writeBlob(to, await blobAt(from)),
  remove: (path) =>
    placeOf(path, false)
      .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
      .catch(ifMissing(undefined)),
  list: (path) => listFolder(path).catch(ifMissing([])),
  uri: async (path) => URL.createObjectURL(await blobAt(path)),
  download: (download) => downloadWithFetch(browserFiles, download),
};
