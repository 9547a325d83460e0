import { captureBytes, needsCaptures } from "../support/captures";
import { REVISED_ID, UNREVISED_ID } from "../support/papers";
import { canvasOfImage, findPixels, pdfOfPages, pdfReply } from "../support/pdfs";
import { expect, test } from "./support/fixtures";
import { handsOn } from "./support/hands";
import {
  button,
  clipWithNote,
  openClip,
  paperPath,
  pdfPath,
  storedFiles,
  text,
  toast,
  turnPages,
} from "./support/steps";

const counter = (page) => page.getByRole("button", { name: /Jump to a page/ });
const widthOf = async (page, number) =>
  Math.round((await page.getByTestId(`pdf-page:${number}`).boundingBox()).width);

async function jumpTo(page, number) {
  await counter(page).click();
  await page.getByRole("textbox", { name: "Page number" }).fill(String(number));
  await button(page, "Go").click();
  await expect(button(page, "Go")).toBeHidden();
  await expect(page.getByTestId(`pdf-page:${number}`)).toBeInViewport({ ratio: 0.99 });
}

test("pages turn by touch, mouse and keys, a tap hides the controls, and the paper reopens at its last page", async ({
  page,
  preview,
}) => {
  await preview.open(paperPath(UNREVISED_ID));
  await button(page, "Read PDF").click();
  await expect(page.getByTestId("pdf-page:3")).toBeAttached();
  await (
    await handsOn(page)
  ).drag([
    [320, 400],
    [60, 400],
  ]);
  await expect(counter(page)).toHaveText("2 / 10 · v1");
  await page.mouse.move(320, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 5 });
  await page.mouse.up();
  await expect(counter(page)).toHaveText("3 / 10 · v1");
  await turnPages(page, 3, 4);

  await page.touchscreen.tap(200, 400);
  await expect(button(page, "Clip page")).toBeHidden();
  await page.touchscreen.tap(200, 400);
  await button(page, "Close reader").click();
  await preview.setOffline(true);
  await page.reload();
  await button(page, "Read PDF").click();
  await expect(page.getByTestId("pdf-page:4")).toBeInViewport();
});

test("zoom survives a page turn, and small print is redrawn sharp", async ({ page, preview }) => {
  preview.hosts.answer(
    "/pdf/",
    pdfReply(await pdfOfPages(3, (sheet) => sheet.drawText("mnpq", { x: 290, y: 420, size: 6 }))),
  );
  await preview.open(pdfPath(UNREVISED_ID));
  await expect(page.getByTestId("pdf-page:1")).toBeVisible();
  await button(page, "Zoom in").click();
  await button(page, "Zoom in").click();
  await expect.poll(() => widthOf(page, 1)).toBe(4 * 390);
  // Enlarged from the whole page's picture, strokes this thin never reach black.
  const blackPixels = async () =>
    findPixels(
      await canvasOfImage(
        await page.screenshot({ clip: { x: 100, y: 350, width: 200, height: 150 } }),
      ),
      (red) => red < 50,
    ).count;
  await expect.poll(blackPixels).toBeGreaterThan(30);
  await expect(page.getByTestId("pdf-sharp-region")).toBeVisible();
  await button(page, "Zoom out").click();
  await expect.poll(() => widthOf(page, 1)).toBe(390);

  await page.mouse.dblclick(380, 400);
  await expect.poll(() => widthOf(page, 1)).toBe(2 * 390);
  const hands = await handsOn(page);
  await hands.drag([
    [350, 400],
    [40, 400],
  ]);
  await expect(counter(page)).toHaveText("2 / 3 · v1");
  await expect.poll(() => widthOf(page, 2)).toBe(2 * 390);
  await hands.drag(
    [
      [170, 400],
      [60, 400],
    ],
    [
      [220, 400],
      [330, 400],
    ],
  );
  await expect.poll(() => widthOf(page, 2)).toBeGreaterThan(3 * 390);
});

test("after the screen turns, the page, the Clips grid and a clip fit it again", async ({
  page,
  preview,
}) => {
  const whole = { ratio: 0.99 };
  await preview.open(pdfPath(UNREVISED_ID, 2));
  await clipWithNote(page, "turned");
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByTestId("pdf-page:2")).toBeInViewport(whole);

  await openClip(page, preview);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByTestId("ink-surface")).toHaveCSS("width", "390px");
  await button(page, "Back").click();
  await expect(page.getByTestId("clip-card")).toBeInViewport(whole);
});

test("the outline and find lead to their pages", async ({ page, preview }) => {
  await preview.open(pdfPath(UNREVISED_ID));
  await button(page, "Outline").click();
  await page.getByRole("button", { name: /^Resummation/ }).click();
  await expect(counter(page)).toHaveText("5 / 10 · v1");
  await button(page, "Find in paper").click();
  await page.getByRole("textbox", { name: "Word or phrase" }).fill("CONVENTIONS");
  await page.getByRole("button", { name: /^Page 10 · 1 match.*Conventions/ }).click();
  await expect(page.getByTestId("pdf-page:10")).toBeInViewport();
});

test("in 700 pages, jumping to 650 draws only its neighbours, and it clips", async ({
  page,
  preview,
}) => {
  preview.hosts.answer("/pdf/", pdfReply(await pdfOfPages(700)));
  await preview.open(pdfPath(UNREVISED_ID));
  await jumpTo(page, 650);
  await button(page, "Clip page").click();
  await expect(toast(page)).toContainText("Page 650 clipped");
  await expect
    .poll(() =>
      page
        .getByTestId(/^pdf-page:/)
        .evaluateAll((pages) => pages.map(({ dataset }) => dataset.testid.slice(9))),
    )
    .toEqual(["649", "650", "651", "652"]);
});

test("offline, damaged and stalled downloads each say so, cache nothing and can be retried or cancelled", async ({
  page,
  preview,
}) => {
  await preview.open(paperPath(REVISED_ID));
  await expect(button(page, "Read PDF")).toBeVisible();
  await preview.setOffline(true);
  await button(page, "Read PDF").click();
  await expect(text(page, "Connect to download this paper")).toBeVisible();

  await preview.setOffline(false);
  preview.hosts.answer("/pdf/", pdfReply("%PDF-1.5 only its ends are right %%EOF"));
  await button(page, "Retry").click();
  await expect(text(page, "The file is damaged")).toBeVisible();

  const stalled = () =>
    new Response(new ReadableStream({ start: (stream) => stream.enqueue(new Uint8Array(1e6)) }), {
      headers: { "content-length": "4000000" },
    });
  preview.hosts.answer("/pdf/", stalled);
  await button(page, "Retry").click();
  await expect(text(page, "1.0 MB of 4.0 MB")).toBeVisible();
  await button(page, "Cancel").click();
  await expect(button(page, "Read PDF")).toBeVisible();
  await expect
    .poll(async () => [...(await storedFiles(page, "tmp")), ...(await storedFiles(page, "pdfs"))])
    .toEqual([]);
});

test("real papers open with their page counts, and a rotated page clips as it shows", async ({
  page,
  preview,
}) => {
  test.skip(Boolean(needsCaptures.skip), "CAPTURES_DIR is not set");
  test.slow();
  const counts = {
    "1612.06414v1": 22,
    "2501.00847v2": 44,
    "1508.05632v2": 6,
    "1509.01147v1": 3,
    "1801.00332v3": 110,
    "2503.05621v1": 10,
    "hep-th_9705147v1": 29,
    "1206.2966v2": 51,
  };
  for (const [place, [name, count]] of Object.entries(counts).entries()) {
    preview.hosts.answer("/pdf/", pdfReply(captureBytes(`arxiv/pdf/${name}.pdf`)));
    await preview.open(pdfPath(`${UNREVISED_ID}v${place + 1}`, count));
    await expect(counter(page)).toContainText(`${count} / ${count}`);
    const drawn = await canvasOfImage(await page.getByTestId(`pdf-page:${count}`).screenshot());
    expect(findPixels(drawn, (red) => red < 200).count, name).toBeGreaterThan(200);
  }
  await button(page, "Clip page").click();
  await expect(button(page, "Add note")).toBeVisible();
  await preview.open("/clips");
  await page.getByTestId("clip-card").click();
  await expect
    .poll(() =>
      page
        .getByRole("img", { name: "Clipped page 51" })
        .evaluate((image) => [image.naturalWidth > 2000, image.naturalHeight]),
    )
    .toEqual([true, 1600]);
});
