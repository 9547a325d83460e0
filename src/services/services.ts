import type { ComponentType } from "react";

import type { BackupStore } from "./backupStore";
import type { Billing } from "./billing";
import type { Clock } from "./clock";
import type { Cloud } from "./cloud";
import type { FileStore } from "./files";
import type { Network } from "./network";
import type { PagerProps } from "./pager";
import type { PdfEngineProps } from "./pdfEngine";
import type { Sharing } from "./sharing";
import type { SqlConnection } from "./sql";
import type { WebPageProps } from "./webPage";

/** The fonts of an exported PDF, in the order that they are tried for each character. */
export const EXPORT_FONTS = ["text", "maths", "ideographs"] as const;
export type ExportFont = (typeof EXPORT_FONTS)[number];

export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** Everything that an entry point hands to the app. */
export type Services = {
  /** "library" is the user's data, and "staging" where a backup is checked before it replaces that. */
  connectSql(name: "library" | "staging"): Promise<SqlConnection>;
  keyValues: KeyValueStore;
  files: FileStore;
  /** The bytes of a bundled font. */
  readFont(name: ExportFont): Promise<Uint8Array>;
  network: Network;
  clock: Clock;
  newId(): string;
  /** In base 64. It runs in native code, so it is far quicker than a CRC in JavaScript. */
  sha256(bytes: Uint8Array): Promise<string>;
  sharing: Sharing;
  /** Opens an address outside the app. */
  openLink(url: string): Promise<unknown>;
  /** The haptic that marks a long press. */
  thump(): void;
  deviceName: string;
  /** Where Rate leads. */
  storePage?: string;
  backupStore: BackupStore;
  /** Null in a build that sells nothing. */
  billing: Billing | null;
  /** Null in a build with no Firebase project. */
  cloud: Cloud | null;
  Pager: ComponentType<PagerProps>;
  WebPage: ComponentType<WebPageProps>;
  PdfEngine: ComponentType<PdfEngineProps>;
};
