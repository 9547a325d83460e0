export type SharingOutcome = "done" | "cancelled";

/** Passes files between the temporary folder and the rest of the device. A file leaves under its own name. */
export type Sharing = {
  send(path: string, mimeType: string): Promise<SharingOutcome>;
  sendLink(url: string): Promise<SharingOutcome>;
  save(path: string, mimeType: string): Promise<SharingOutcome>;
  print(path: string): Promise<SharingOutcome>;
  /** Lets the user choose a file, and copies it to `path`. */
  pick(path: string): Promise<SharingOutcome>;
};
