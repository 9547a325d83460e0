import { degrees, rgb } from "@cantoo/pdf-lib";

import { oldStyleId, samplePaper } from "../../dev/samples/papers";
import {
  canvasOfImage,
  findPixels,
  isRed,
  pdfOfPages,
  pdfReply,
  readPdfPages,
} from "../support/pdfs";
import { TODAY } from "../support/services";
import { expect, test } from "./support/fixtures";
import {
  button,
  clipWithNote,
  downloadFrom,
  openClip,
  pdfPath,
  storedFiles,
  turnPages,
} from "./support/steps";

const isGreen = (red, green, blue) => green > 180 && red < 120 && blue < 120;

/** How far the red dot is from the middle of the green symbol, in pixels. */
function dotOffset(canvas) {
  const [symbol, dot] = [findPixels(canvas, isGreen), findPixels(canvas, isRed)];
  return Math.hypot(dot.x - symbol.x, dot.y - symbol.y);
}

test("acceptance 6: two clips make a 2-page PDF with ink, notes and details, which can be saved to files", async ({
  page,
  preview,
}) => {
  const id = oldStyleId("hep-th");
  const cropped = await pdfOfPages(2, (sheet, number) => {
    sheet.setCropBox(50, 100, 500, 600);
    if (number === 2) sheet.setRotation(degrees(90));
    sheet.drawRectangle({ x: 220, y: 440, width: 40, height: 40, color: rgb(0, 1, 0) });
  });
  preview.hosts.answer("/pdf/", pdfReply(cropped));
  await preview.open(pdfPath(`${id}v2`));
  await clipWithNote(page, "key eq.");
  await turnPages(page, 1, 2);
  await clipWithNote(page, "反常 Проверить ∂μ");

  const screen = async () => canvasOfImage(await page.screenshot());
  for (const place of [0, 1]) {
    await openClip(page, preview, place);
    await button(page, "Write").click();
    for (const name of ["Red", "Thick"]) await page.getByRole("radio", { name }).click();
    const { x, y } = findPixels(await screen(), isGreen);
    await page.touchscreen.tap(x, y);
    await button(page, "Done").click();
    await expect(button(page, "Write")).toBeVisible();
    await expect.poll(async () => dotOffset(await screen())).toBeLessThan(1);
    // The page is now nearly twice as large, and so is the pixel that was tapped.
    await page.setViewportSize({ width: 1100, height: 820 });
    await expect(page.getByTestId("ink-surface")).not.toHaveCSS("width", "390px");
    await expect.poll(async () => dotOffset(await screen())).toBeLessThan(2);
    await page.setViewportSize({ width: 390, height: 844 });
  }

  await button(page, "Back").click();
  await button(page, "Select").click();
  for (const note of ["key eq.", "反常"])
    await page.getByTestId("clip-card").filter({ hasText: note }).click();
  await button(page, "Share as PDF").click();
  const pages = await readPdfPages(await downloadFrom(page, button(page, "Save to Files")));

  expect(pages).toHaveLength(2);
  for (const [place, note] of ["key eq.", "反常 Проверить ∂μ"].entries()) {
    for (const words of [
      note,
      samplePaper(id, TODAY).authors[0],
      `arXiv:${id}v2`,
      `page ${place + 1}`,
    ])
      expect(pages[place].text).toContain(words);
    expect(dotOffset(await pages[place].draw())).toBeLessThan(2);
  }
  await button(page, "Close").click();
  await expect.poll(() => storedFiles(page, "tmp")).toEqual([]);
});

test("from Clip view, Send and Print each get the clip's PDF", async ({ page, preview }) => {
  await preview.open(pdfPath(oldStyleId("hep-th")));
  await clipWithNote(page, "key eq.");
  await openClip(page, preview);
  await button(page, "Share as PDF").click();
  const sent = await downloadFrom(page, button(page, "Send"));

  await page.evaluate(() => {
    window.open = (url) => void (window.printed = fetch(url).then((reply) => reply.blob()));
  });
  await button(page, "Print").click();
  await expect
    .poll(() => page.evaluate(async () => (await window.printed)?.size))
    .toBe(sent.length);
  expect(await readPdfPages(sent)).toMatchObject([{ text: expect.stringContaining("key eq.") }]);
});
