import { toByteArray } from "base64-js";

import type { CachedPdf } from "../db/repositories/cachedPdfs";
import type { PageCapture } from "../model/clip";
import type { Runtime } from "../runtime/runtime";
import { pdfRenderer } from "./pdfRenderer";

const bytesOf = (dataUri: string): Uint8Array =>
  toByteArray(dataUri.slice(dataUri.indexOf(",") + 1));

export async function capturePage(
  runtime: Runtime,
  file: CachedPdf,
  page: number,
): Promise<PageCapture> {
  const { ask } = pdfRenderer(runtime);
  const [image, thumbnail, text] = await Promise.all([
    ask({ kind: "draw", file, page, pixelWidth: 1600, quality: 0.75 }),
    ask({ kind: "draw", file, page, pixelWidth: 420, quality: 0.7 }),
    ask({ kind: "text", file, page }),
  ]);
  return {
    image: bytesOf(image.uri),
    thumbnail: bytesOf(thumbnail.uri),
    text,
    width: image.width,
    height: image.height,
  };
}
