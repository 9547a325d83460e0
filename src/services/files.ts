/** Paths under this folder live in the system's cache folder, which is emptied at every launch. */
export const TEMPORARY_FOLDER = "tmp";

export type Progress = { received: number; total: number | null };

export type FileWriter = { write(bytes: Uint8Array): Promise<void>; close(): Promise<void> };

export type Download = {
  url: string;
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(progress: Progress): void;
};

/** Header names are in lower case. */
export type DownloadReply = { status: number; headers: Record<string, string> };

/** The app's own files, by relative path. Writing creates the folders on the way and replaces what is there. */
export type FileStore = {
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  read(path: string, range?: { start: number; end: number }): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  move(from: string, to: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The files directly inside a folder. A missing folder is empty. */
  list(folder: string): Promise<{ name: string; size: number }[]>;
  /** An address that an image view can load. */
  uri(path: string): Promise<string>;
  /** Streams a reply's body to a file, whatever its status. */
  download(download: Download): Promise<DownloadReply>;
};
