import type { Sharing, SharingOutcome } from "../../src/services/sharing";
import { browserFiles, writeBlob } from "./files";

/** A copy in memory, since the app removes its temporary file as soon as the browser has the address. */
async function detachedUrl(path: string, type: string): Promise<string> {
  const bytes = (await browserFiles.read(path)) as Uint8Array<ArrayBuffer>;
  return URL.createObjectURL(new Blob([bytes], { type }));
}

async function download(path: string, mimeType: string): Promise<SharingOutcome> {
  const href = await detachedUrl(path, mimeType);
  Object.assign(document.createElement("a"), { href, download: path.split("/").at(-1) }).click();
  return "done";
}

export const browserSharing: Sharing = {
  send: download,
  sendLink: async (url) => (window.prompt("Share this link", url) === null ? "cancelled" : "done"),
  save: download,
  async print(path) {
    window.open(await detachedUrl(path, "application/pdf"));
    return "done";
  },
  async pick(path) {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (!file) return "cancelled";
    await writeBlob(path, file);
    return "done";
  },
};
