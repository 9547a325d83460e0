import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const folder = process.env.CAPTURES_DIR;

/** Test options for checks against real saved replies, which are not ours to commit. */
export const needsCaptures = { skip: folder ? false : "CAPTURES_DIR is not set" };

export const captureBytes = (path) => readFileSync(join(folder, path));
export const captureText = (path) => captureBytes(path).toString("utf8");
export const capturesIn = (path) =>
  readdirSync(join(folder, path)).map((name) => `${path}/${name}`);
