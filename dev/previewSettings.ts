/** What the local server tells the dev entry, in a script element of the page. */
export type PreviewSettings = {
  /** Added to the real time, to reach `--today`. */
  clockOffsetMs: number;
  /** Multiplies the app's pacing and retry waits. Tests shorten them. */
  waitScale: number;
  /** Absent when the Firebase emulators are not running. */
  emulators?: EmulatorPorts;
  /** Keeps backups in the app's own folder, as a phone does, and not on the local server. */
  backupsOnDevice?: boolean;
};

export type EmulatorPorts = { auth: number; firestore: number; functions: number };

/** A project whose name starts with "demo-" exists only in the emulators. */
export const DEMO_PROJECT = "demo-daysheaf";

export const BACKUPS_PATH = "/_backups";

export const SETTINGS_ELEMENT_ID = "preview-settings";

/** The local server answers for `https://<host>/<path>` at `<HOSTS_PATH>/<host>/<path>`. */
export const HOSTS_PATH = "/_hosts";
