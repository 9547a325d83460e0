import { toByteArray } from "base64-js";

import type { PageCapture } from "../model/clip";
import type { Runtime } from "../runtime/runtime";
import type { PdfFile } from "../services/pdfEngine";
import { pdfRenderer } from "./pdfRenderer";

export const bytesOfDataUri = (uri: string): Uint8Array =>
  toByteArray(uri.slice(uri.indexOf(",") + 1));

export async function capturePage(
  runtime: Runtime,
  file: PdfFile,
  page: number,
): Promise<PageCapture> {
  const { image, thumbnail, text, size } = await pdfRenderer(runtime).ask({
    kind: "capture",
    file,
    page,
  });
  return { image: bytesOfDataUri(image), thumbnail: bytesOfDataUri(thumbnail), text, ...size };
}
