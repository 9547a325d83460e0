import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

import { THUMBNAIL_BOX } from "../model/clip";
import { fitInside, type Region, type Size } from "../model/pageView";
import type { PdfAnswers } from "../services/pdfEngine";

const WHOLE: Region = { x: 0, y: 0, width: 1, height: 1 };
const SCREEN_QUALITY = 0.8;
const CLIP_QUALITY = 0.75;
const CLIP_SHORT_SIDE = 1600;
/** Keeps a banner-shaped page within the canvas size that iOS allows. */
const CLIP_LONG_SIDE = 8000;

function sizeOf(page: PDFPageProxy): Size {
  const { width, height } = page.getViewport({ scale: 1 });
  return { width, height };
}

function canvasOf({ width, height }: Size): HTMLCanvasElement {
  return Object.assign(document.createElement("canvas"), {
    width: Math.max(1, Math.round(width)),
    height: Math.max(1, Math.round(height)),
  });
}

async function paint(page: PDFPageProxy, box: Size, region: Region): Promise<HTMLCanvasElement> {
  const { width, height } = fitInside(sizeOf(page), box);
  const viewport = page.getViewport({
    scale: width / sizeOf(page).width,
    offsetX: -region.x * width,
    offsetY: -region.y * height,
  });
  const canvas = canvasOf({ width: region.width * width, height: region.height * height });
  // The print intent needs no animation frames, which a hidden web view may never get.
  await page.render({ canvas, viewport, intent: "print" }).promise;
  return canvas;
}

function finish(canvas: HTMLCanvasElement, quality: number): string {
  const uri = canvas.toDataURL("image/jpeg", quality);
  // WebKit frees a canvas's pixels late, and caps their total.
  canvas.width = 0;
  return uri;
}

export async function drawPage(
  page: PDFPageProxy,
  box: Size,
  region: Region = WHOLE,
): Promise<PdfAnswers["draw"]> {
  return { uri: finish(await paint(page, box, region), SCREEN_QUALITY), size: sizeOf(page) };
}

export async function drawClip(page: PDFPageProxy): Promise<Omit<PdfAnswers["capture"], "text">> {
  const size = sizeOf(page);
  const box =
    size.width < size.height
      ? { width: CLIP_SHORT_SIDE, height: CLIP_LONG_SIDE }
      : { width: CLIP_LONG_SIDE, height: CLIP_SHORT_SIDE };
  const full = await paint(page, box, WHOLE);
  const small = canvasOf(fitInside(size, THUMBNAIL_BOX));
  const context = small.getContext("2d");
  if (!context) throw new Error("No memory for a thumbnail");
  context.imageSmoothingQuality = "high";
  context.drawImage(full, 0, 0, small.width, small.height);
  return { image: finish(full, CLIP_QUALITY), thumbnail: finish(small, CLIP_QUALITY), size };
}
