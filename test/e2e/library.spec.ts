import { newIds } from "../../dev/samples/papers";
import { TODAY } from "../support/services";
import { expect, test } from "./support/fixtures";
import { handsOn } from "./support/hands";
import {
  button,
  clipboard,
  feedRow,
  follow,
  newBundle,
  openTab,
  readPdf,
  storedFiles,
  text,
  toast,
} from "./support/steps";

const [A, B, C] = newIds("hep-th", TODAY);

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

function expectOrder(page, ids) {
  const fromTheTop = (rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(({ dataset }) => dataset.testid.slice(10));
  return expect
    .poll(() =>
      page
        .getByTestId(/^shelf-row:/)
        .filter({ visible: true })
        .evaluateAll(fromTheTop),
    )
    .toEqual(ids);
}

async function chooseFromMenu(page, id, action) {
  await button(page.getByTestId(`shelf-row:${id}`), "More actions").click();
  await button(page, action).click();
  await expect(button(page, action)).toBeHidden();
}

test("acceptance 2: a fourth bundle opens the purchase sheet; bought, it is made; lapsed, four stay and a fifth is refused", async ({
  page,
  preview,
}) => {
  const bundles = page.getByTestId("bundle-row");
  const purchaseSheet = page.getByRole("dialog", { name: "Subscribe for more" });
  await preview.open("/library");
  for (const name of ["One", "Two", "Three", "Four"]) await newBundle(page, name);
  await expect(purchaseSheet).toContainText("3 bundles");
  await expect(bundles).toHaveCount(3);

  await purchaseSheet.getByRole("button", { name: /Monthly/ }).click();
  await button(page, "New bundle").click();
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Four");
  await button(page, "Create").click();
  await expect(bundles).toHaveCount(4);

  preview.setToday("2027-02-08");
  await preview.open("/settings");
  await expect(text(page, "ended on 7 Feb 2027")).toBeVisible();
  await openTab(page, "Library");
  await newBundle(page, "Five");
  await expect(purchaseSheet).toBeVisible();
  await expect(bundles).toHaveCount(4);
});

test("swiping queues papers; Read Next reorders by touch and by menu, downloads, and survives a restart", async ({
  page,
  preview,
}) => {
  await follow(page, preview, "hep-th");
  const { drag, touch } = await handsOn(page);
  for (const number of [1, 2, 3]) {
    await expect(text(page, "Checking arXiv")).toBeHidden();
    await feedRow(page, "hep-th", number).hover();
    const [, y] = await centreOf(feedRow(page, "hep-th", number));
    await drag([
      [60, y],
      [280, y],
    ]);
    await expect(feedRow(page, "hep-th", number).getByLabel("In Read Next")).toBeVisible();
  }
  await readPdf(page, "hep-th", 4);
  await preview.slowDatabase(100);
  await preview.open("/library");
  await expectOrder(page, [A, B, C]);

  const handle = page.getByTestId(`shelf-row:${A}`).getByTestId("drag-handle");
  await handle.hover();
  const [x, start] = await centreOf(handle);
  const [, end] = await centreOf(page.getByTestId(`shelf-row:${C}`));
  await touch("touchStart", [x, start]);
  for (let y = start; y < end + 20; y += 4) await touch("touchMove", [x, y]);
  await touch("touchEnd");
  await expectOrder(page, [B, C, A]);
  await chooseFromMenu(page, C, "Move up");
  await chooseFromMenu(page, A, "Mark done");
  await chooseFromMenu(page, B, "Remove");
  await button(toast(page), "Undo").click();
  await button(page, "Download all").click();
  await expect(toast(page)).toContainText("ready offline");

  await page.reload();
  await expectOrder(page, [C, B, A]);
  await expect(page.getByTestId(`shelf-row:${A}`)).toContainText("Done");
  await expect(page.getByText("Ready offline")).toHaveCount(2);
  await openTab(page, "Settings");
  expect(await storedFiles(page, "pdfs")).toHaveLength(3);
  await page.getByRole("button", { name: "Clear downloaded papers" }).click();
  await expect.poll(() => storedFiles(page, "pdfs")).toHaveLength(2);
});

test("a long press adds to a bundle made on the spot; bundles filter, refuse a namesake, move papers and are deleted", async ({
  page,
  preview,
}) => {
  await follow(page, preview, "hep-th");
  await feedRow(page, "hep-th", 1).click({ delay: 900 });
  await newBundle(page, "Étale", "Thesis");
  await expect(page.getByRole("checkbox", { name: /Étale/ })).toBeChecked();
  await button(page, "Close").click();
  await expect(feedRow(page, "hep-th", 1).getByLabel("In a bundle")).toBeVisible();

  await openTab(page, "Library");
  await newBundle(page, "Other");
  await button(page, "Thesis").click();
  await expect(page.getByTestId("bundle-row")).toHaveText([/Étale1 paper · Thesis/]);
  await page.getByTestId("bundle-row").click();
  await button(page, "Copy BibTeX").click();
  await expect.poll(() => clipboard(page)).toContain(A);

  await button(page, "Edit bundle").click();
  await page.getByRole("textbox", { name: "Name" }).fill(" OTHER ");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("already have a bundle called “Other”");
  await page.getByRole("textbox", { name: "Name" }).fill("Sheaves");
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Sheaves" })).toBeVisible();

  await chooseFromMenu(page, A, "Move to another bundle");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Other/ })
    .click();
  for (const name of ["Delete", "Delete bundle"]) await button(page, name).click();
  await expect(page.getByTestId("bundle-row")).toHaveText([/Other1 paper/]);
});

test("About has the version, arXiv's acknowledgement and a Rate link", async ({
  page,
  preview,
}) => {
  await preview.open("/settings");
  await page.evaluate(() => void (window.open = (url) => void (window.opened = url)));
  await button(page, "About").click();
  for (const words of [/^Version \d/, "Thank you to arXiv"])
    await expect(text(page, words)).toBeVisible();
  await button(page, "Rate").click();
  expect(await page.evaluate(() => window.opened)).toBe("https://example.org/daysheaf");
});
