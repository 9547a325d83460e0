import { newIds } from "../../dev/samples/papers";
import { TODAY } from "../support/services";
import { expect, test } from "./support/fixtures";
import { button, clipWithNote, feedRow, follow, readPdf, turnPages } from "./support/steps";

test("a fresh install opens on the Subjects picker, and Done leads to the feed", async ({
  page,
  preview,
}) => {
  await preview.open();
  await page.getByTestId("subject:hep-th").click();
  await button(page, "Done").click();
  await expect(feedRow(page, "hep-th", 1)).toHaveAttribute(
    "data-testid",
    `feed-row:hep-th:1:${newIds("hep-th", TODAY)[0]}`,
  );
});

test("acceptance 4: page 4 is clipped with a note, and Clips shows it after a restart", async ({
  page,
  preview,
}) => {
  await follow(page, preview, "hep-th");
  await readPdf(page, "hep-th", 1);
  await turnPages(page, 1, 4);
  await clipWithNote(page, "key eq.");

  await preview.open("/clips");
  const card = page.getByTestId("clip-card");
  await expect(card).toContainText("key eq.");
  await expect(card).toContainText("p. 4");
  await expect
    .poll(() => card.locator("img").evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(100);
});
