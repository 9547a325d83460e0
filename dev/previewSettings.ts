/** What the local server tells the dev entry, in a script element of the page. */
export type PreviewSettings = {
  /** Added to the real time, to reach `--today`. */
  clockOffsetMs: number;
  /** Multiplies the app's pacing and retry waits. Tests shorten them. */
  waitScale: number;
};

export const SETTINGS_ELEMENT_ID = "preview-settings";

/** The local server answers for `https://<host>/<path>` at `<HOSTS_PATH>/<host>/<path>`. */
export const HOSTS_PATH = "/_hosts";
