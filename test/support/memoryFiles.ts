import { downloadWithFetch } from "../../dev/standIns/downloadWithFetch";

/** A FileStore over a Map, which tests may inspect as `contents`. */
export function memoryFiles() {
  const contents = new Map();
  function bytesAt(path) {
    if (!contents.has(path)) throw new Error(`No file at ${path}`);
    return contents.get(path);
  }
  const files = {
    contents,
    size: async (path) => contents.get(path)?.length ?? null,
    read: async (path, range?) => bytesAt(path).slice(range?.start, range?.end),
    write: async (path, bytes) => void contents.set(path, new Uint8Array(bytes)),
    async openWriter(path) {
      const parts = [];
      contents.set(path, new Uint8Array());
      return {
        write: async (bytes) => void parts.push(new Uint8Array(bytes)),
        close: async () => void contents.set(path, new Uint8Array(Buffer.concat(parts))),
      };
    },
    async move(from, to) {
      contents.set(to, bytesAt(from));
      contents.delete(from);
    },
    copy: async (from, to) => void contents.set(to, bytesAt(from)),
    async remove(path) {
      for (const name of contents.keys())
        if (name === path || name.startsWith(`${path}/`)) contents.delete(name);
    },
    list: async (folder) =>
      [...contents]
        .filter(([path]) => path.slice(0, path.lastIndexOf("/")) === folder)
        .map(([path, bytes]) => ({ name: path.slice(folder.length + 1), size: bytes.length })),
    uri: async (path) => `memory:///${path}`,
    download: (download) => downloadWithFetch(files, download),
  };
  return files;
}
