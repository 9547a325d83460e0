import { Directory, File, Paths } from "expo-file-system";

import { TEMPORARY_FOLDER } from "../services/files";

const rootOf = (path: string): Directory =>
  path.split("/")[0] === TEMPORARY_FOLDER ? Paths.cache : Paths.document;

export const fileAt = (path: string): File => new File(rootOf(path), path);
export const folderAt = (path: string): Directory => new Directory(rootOf(path), path);

export function writableFileAt(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
