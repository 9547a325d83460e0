import { UNREVISED_ID } from "../support/papers";
import { canvasOfImage, findPixels, isRed } from "../support/pdfs";
import { expect, test } from "./support/fixtures";
import { handsOn } from "./support/hands";
import { button, clipWithNote, openClip, pdfPath, text } from "./support/steps";

const strokes = (page) => page.getByTestId("ink-stroke");
const line = (y) => [
  [80, y],
  [300, y],
];

async function expectOnlyStroke(page, y) {
  await expect(strokes(page)).toHaveCount(1);
  const box = await strokes(page).boundingBox();
  expect(
    [box.x, box.y, box.x + box.width, box.y + box.height].map((edge) => Math.round(edge / 10) * 10),
  ).toEqual([80, y, 300, y]);
}

test.beforeEach(async ({ page, preview }) => {
  await preview.open(pdfPath(UNREVISED_ID));
  await clipWithNote(page, "key eq.");
  await openClip(page, preview);
});

test("acceptance 5: two finger strokes and one undo leave one after Done and reopening", async ({
  page,
  preview,
}) => {
  const { drag } = await handsOn(page);
  await button(page, "Write").click();
  for (const name of ["Red", "Thick"]) await page.getByRole("radio", { name }).click();
  await drag(line(300));
  await drag(line(400));
  await button(page, "Undo").click();
  await button(page, "Done").click();
  await button(page, "Back").click();
  const thumbnail = async () => canvasOfImage(await page.getByTestId("clip-card").screenshot());
  await expect.poll(async () => findPixels(await thumbnail(), isRed).count).toBeGreaterThan(40);

  await openClip(page, preview);
  await expectOnlyStroke(page, 300);
});

test("a palm that lands before the pen leaves only the pen's stroke, and turns finger drawing off", async ({
  page,
}) => {
  const { touch, drag, penStroke } = await handsOn(page);
  await button(page, "Write").click();
  await touch("touchStart", [300, 550]);
  await touch("touchMove", [280, 540]);
  await penStroke(...line(300));
  await touch("touchMove", [250, 520]);
  await touch("touchEnd");
  await drag(line(400));
  await expectOnlyStroke(page, 300);

  await page.getByRole("switch", { name: "Draw with finger", checked: false }).click();
  await drag(line(400));
  await expect(strokes(page)).toHaveCount(2);
});

test("on Clip view a pen inks at once, and fingers that land during its stroke move nothing", async ({
  page,
}) => {
  const { drag, penStroke } = await handsOn(page);
  const before = await page.getByTestId("ink-surface").boundingBox();
  await penStroke(...line(300), () =>
    drag(
      [
        [200, 500],
        [100, 450],
      ],
      [
        [240, 500],
        [340, 600],
      ],
    ),
  );
  await expect(button(page, "Done")).toBeVisible();
  await expectOnlyStroke(page, 300);
  expect(await page.getByTestId("ink-surface").boundingBox()).toEqual(before);
});

test("two fingers zoom without drawing, and the eraser's work can be undone and redone", async ({
  page,
}) => {
  const { drag } = await handsOn(page);
  await button(page, "Write").click();
  await drag(
    [
      [170, 400],
      [120, 400],
    ],
    [
      [220, 400],
      [270, 400],
    ],
  );
  await expect
    .poll(async () => Math.round((await page.getByTestId("ink-surface").boundingBox()).width))
    .toBe(3 * 390);
  await page.getByRole("radio", { name: "Highlighter" }).click();
  await drag(line(300));
  await expect(strokes(page)).toHaveCount(1);

  await page.getByRole("radio", { name: "Eraser" }).click();
  await drag([
    [200, 130],
    [200, 600],
  ]);
  await expect(strokes(page)).toHaveCount(0);
  await button(page, "Undo").click();
  await expect(strokes(page)).toHaveCount(1);
  await button(page, "Redo").click();
  await expect(strokes(page)).toHaveCount(0);
});

test("three strokes survive a kill before Done, and leaving without Done asks first", async ({
  page,
}) => {
  const { drag } = await handsOn(page);
  await button(page, "Write").click();
  for (const y of [250, 300, 350]) await drag(line(y));
  await button(page, "Close editor").click();
  await button(page, "Keep writing").click();
  await page.reload();
  await expect(strokes(page)).toHaveCount(3);

  await button(page, "Write").click();
  await button(page, "Close editor").click();
  await expect(text(page, "Discard your changes?")).toBeVisible();
  await button(page, "Discard").click();
  await expect(strokes(page)).toHaveCount(0);
  await expect(button(page, "Write")).toBeEnabled();
});
