import { REVISED_ID, UNREVISED_ID, WITHDRAWN_ID } from "../support/papers";
import { expect, test } from "./support/fixtures";
import { button, clipWithNote, openClip, pdfPath, storedFiles, text, toast } from "./support/steps";

test("a double tap makes one clip, the same page again asks first, and Undo takes it back", async ({
  page,
  preview,
}) => {
  await preview.open(pdfPath(UNREVISED_ID));
  await button(page, "Clip page").evaluate((control) => [control.click(), control.click()]);
  await expect(page.getByRole("button", { name: /^1 \/ 10 · v1, clipped/ })).toBeVisible();
  expect(await storedFiles(page, "clips")).toHaveLength(2);

  await button(page, "Clip page").click();
  await expect(text(page, "Clip again?")).toBeVisible();
  await button(page, "Clip again").click();
  await expect.poll(() => storedFiles(page, "clips")).toHaveLength(4);
  await toast(page).getByRole("button", { name: "Undo" }).click();
  await expect.poll(() => storedFiles(page, "clips")).toHaveLength(2);
});

test("a note survives a killed app, shows its maths, and a long paste is never cut", async ({
  page,
  preview,
}) => {
  const field = page.getByRole("textbox", { name: "Note", exact: true });
  await preview.open(pdfPath(UNREVISED_ID));
  await button(page, "Clip page").click();
  await button(page, "Add note").click();
  await field.fill(String.raw`check $\alpha^2$`);
  await expect(page.getByText("Edit note")).toBeAttached();

  await openClip(page, preview);
  await expect(text(page, "check α²")).toBeVisible();
  await button(page, "Edit note").click();
  await field.fill("x".repeat(5003));
  await expect(text(page, "5,003 / 5,000")).toBeVisible();
  await expect(button(page, "Save")).toBeDisabled();
  await button(page, "Close").click();
  await expect(button(page, "Shorten")).toBeVisible();
  await page.reload();
  await button(page, "Shorten").click();
  await expect(field).toHaveValue("x".repeat(5003));
});

test("offline, a word in a page's body finds its clip; clips filter by paper, and deleting asks first", async ({
  page,
  preview,
}) => {
  await preview.open(pdfPath(UNREVISED_ID, 5));
  await clipWithNote(page, "first");
  await preview.open(pdfPath(REVISED_ID, 2));
  await clipWithNote(page, "second");
  await preview.setOffline(true);
  await preview.open("/clips");
  const cards = page.getByTestId("clip-card");
  await expect(cards).toHaveCount(2);
  await page.getByRole("textbox").fill('"RÉSUMMA');
  await expect(cards).toHaveText([/first/]);

  await button(page, "All 2").click();
  await button(page, "Filter by paper").click();
  await page.getByRole("dialog").getByRole("button").filter({ hasText: /\w{5}/ }).first().click();
  await expect(cards).toHaveText([/second/]);
  await cards.click();
  await button(page, "Delete").click();
  await button(page, "Delete clip").click();
  await button(page, "All 1").click();
  await expect(cards).toHaveText([/first/]);
});

test("a clip stays on its version, and offers the matching page of a newer one", async ({
  page,
  preview,
}) => {
  await preview.open(pdfPath(`${REVISED_ID}v1`, 3));
  await clipWithNote(page, "key eq.");
  await openClip(page, preview);
  await button(page, "Find this page").click();
  await expect(text(page, "page 4 of version 2")).toBeVisible();
  await button(page, "Open").click();
  await expect(text(page, "4 / 11 · v2")).toBeVisible();
  await button(page, "Close reader").click();
  await button(page, "Open paper at page").click();
  await expect(text(page, "3 / 10 · v1")).toBeVisible();
});

test("when version 2 is withdrawn, version 1 still opens and its clip says so", async ({
  page,
  preview,
}) => {
  await preview.open(pdfPath(`${WITHDRAWN_ID}v2`));
  await expect(text(page, "Withdrawn")).toBeVisible();
  await button(page, "Open version 1").click();
  await clipWithNote(page, "suspect");
  await openClip(page, preview);
  await expect(text(page, "Withdrawn at version 2")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByTestId("clip-card")).toContainText("Withdrawn");
});
