import { PDFDocument } from "@cantoo/pdf-lib";
import { createCanvas, loadImage } from "@napi-rs/canvas";

/** A PDF of that many numbered A4 pages. `decorate(page, number)` may draw on each. */
export async function pdfOfPages(
  count,
  decorate = (page, number) => page.drawText(`Sheet ${number}`, { x: 80, y: 700 }),
) {
  const pdf = await PDFDocument.create();
  for (let number = 1; number <= count; number++) decorate(pdf.addPage([595, 842]), number);
  return Buffer.from(await pdf.save());
}

export const pdfReply =
  (bytes, version = 1) =>
  () =>
    new Response(bytes, {
      headers: { "content-disposition": `inline; filename="paperv${version}.pdf"` },
    });

export function plainJpeg(colour = "white", width = 160, height = 226) {
  const canvas = createCanvas(width, height);
  Object.assign(canvas.getContext("2d"), { fillStyle: colour }).fillRect(0, 0, width, height);
  return new Uint8Array(canvas.toBuffer("image/jpeg"));
}

/** Each page's text and size as pdf.js reads them, and a function that draws it at two pixels a point. */
export async function readPdfPages(bytes) {
  // pdf.js expects these of Node 22.
  Promise.withResolvers ??= () => {
    const parts = {};
    parts.promise = new Promise((resolve, reject) => Object.assign(parts, { resolve, reject }));
    return parts;
  };
  ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
    return this.slice(0, length);
  };
  const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const pdf = await getDocument({
    data: new Uint8Array(bytes),
    verbosity: 0,
    standardFontDataUrl: "node_modules/pdfjs-dist/standard_fonts/",
  }).promise;
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const page = await pdf.getPage(index + 1);
      const { width, height } = page.getViewport({ scale: 1 });
      const { items } = await page.getTextContent();
      async function draw(pixelWidth = 2 * width) {
        const viewport = page.getViewport({ scale: pixelWidth / width });
        const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
        await page.render({ canvas, viewport }).promise;
        return canvas;
      }
      return {
        text: items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(""),
        height,
        draw,
      };
    }),
  );
}

export async function canvasOfImage(bytes) {
  const image = await loadImage(bytes);
  const canvas = createCanvas(image.width, image.height);
  canvas.getContext("2d").drawImage(image, 0, 0);
  return canvas;
}

export const isRed = (red, green, blue) => red > 170 && green < 110 && blue < 110;

/** How many pixels pass the test, and their centre. */
export function findPixels(canvas, passes) {
  const { data } = canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
  let [count, x, y] = [0, 0, 0];
  for (let pixel = 0; pixel < data.length / 4; pixel++) {
    if (!passes(data[4 * pixel], data[4 * pixel + 1], data[4 * pixel + 2])) continue;
    count++;
    x += (pixel % canvas.width) + 0.5;
    y += Math.floor(pixel / canvas.width) + 0.5;
  }
  return { count, x: x / count, y: y / count };
}
