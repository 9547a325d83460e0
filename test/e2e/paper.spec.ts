import { oldStyleId, samplePaper } from "../../dev/samples/papers";
import { NO_HTML_ID, REVISED_ID, WITHDRAWN_ID } from "../support/papers";
import { TODAY } from "../support/services";
import { expect, test } from "./support/fixtures";
import { button, clipboard, feedRow, follow, paperPath, text, toast } from "./support/steps";

test("acceptance 3: Copy BibTeX puts an entry with the arXiv ID on the clipboard and shows a toast", async ({
  page,
  preview,
}) => {
  await preview.open(paperPath(REVISED_ID));
  const { title, abstract, journalRef } = samplePaper(REVISED_ID, TODAY);
  for (const [what, copied] of [
    ["title", title],
    ["abstract", abstract],
    ["arXiv ID", REVISED_ID],
    ["reference", `${journalRef}, arXiv:${REVISED_ID} [hep-th]`],
    ["BibTeX", REVISED_ID],
  ]) {
    await button(page, "Copy").click();
    await button(page, `Copy ${what}`).click();
    await expect(toast(page)).toContainText(`${what} copied`, { ignoreCase: true });
    expect(await clipboard(page)).toContain(copied);
  }
  expect(await clipboard(page)).toMatch(/^@\w+\{/);
});

test("sharing a paper hands over its arXiv link", async ({ page, preview }) => {
  let shared;
  page.on("dialog", (dialog) => {
    shared = dialog.defaultValue();
    return dialog.dismiss();
  });
  await preview.open(paperPath(REVISED_ID));
  for (const name of ["Copy", "Share link"]) await button(page, name).click();
  await expect.poll(() => shared).toBe(`https://arxiv.org/abs/${REVISED_ID}`);
});

test("acceptance 10: a paper without HTML offers its PDF, but a failed request says no such thing", async ({
  page,
  preview,
}) => {
  const mend = preview.hosts.answer("/html/", () => new Response("Not found.", { status: 404 }));
  await preview.open(paperPath(NO_HTML_ID));
  await button(page, "Read HTML").click();
  await expect(text(page, "The page could not be loaded")).toBeVisible();
  mend();
  await button(page, "Retry").click();
  await expect(text(page, "No HTML version")).toBeVisible();
  await button(page, "Open PDF").click();
  await expect(page.getByTestId("pdf-page:1")).toBeVisible();
});

test("the HTML reader shows the paper and sends other sites to the browser", async ({
  page,
  preview,
}) => {
  await preview.open(paperPath(REVISED_ID));
  await page.evaluate(() => void (window.open = (url) => void (window.opened = url)));
  await button(page, "Read HTML").click();
  const article = page.frameLocator("iframe");
  await article.getByRole("link", { name: "Code" }).click();
  await expect.poll(() => page.evaluate(() => window.opened)).toBe("https://example.org/code");
  await article.getByRole("link", { name: "Discussion" }).click();
  await expect(article.getByRole("heading", { name: "Discussion" })).toBeInViewport();
});

test("a pasted link opens its version, and a bare id the latest", async ({ page, preview }) => {
  const id = oldStyleId("hep-th");
  for (const [pasted, opened] of [
    [`look at arxiv.org/pdf/${id}v1.pdf!`, `${id}v1`],
    [id, `${id}v2`],
  ]) {
    await preview.open("/search");
    await page.getByRole("textbox").fill(pasted);
    await page.keyboard.press("Enter");
    await expect(page.getByText(opened, { exact: true })).toBeVisible();
    await page.reload();
    await button(page, "Read PDF").click();
    await expect(text(page, new RegExp(`^1 / \\d+ · ${opened.slice(-2)}$`))).toBeVisible();
  }
});

test("search finds stored papers first, then arXiv's, and an opened paper is marked in the feed", async ({
  page,
  preview,
}) => {
  await follow(page, preview, "hep-th");
  await expect(feedRow(page, "hep-th", 1)).toContainText("Iñigo Ilvestad");
  await button(page, "Search").click();
  await page.getByRole("textbox").fill("INIGO ilvestad memory jackiw");
  await page.getByTestId("search-result").click();
  await button(page, "Back").last().click();
  await page.getByRole("textbox").fill("wilson lines");
  await button(page, "Search arXiv").click();
  await expect(page.getByTestId("search-result").nth(8)).toContainText("Wilson lines");
  await button(page, "Back").click();
  await expect(feedRow(page, "hep-th", 1).getByLabel("Opened")).toBeVisible();
});

test("a withdrawn paper keeps its details and is labelled, and an unknown one is named", async ({
  page,
  preview,
}) => {
  await preview.open(paperPath(WITHDRAWN_ID));
  await expect(text(page, "Withdrawn")).toBeVisible();
  await expect(text(page, "A sign error")).toBeVisible();
  await preview.open(paperPath("2701.99999"));
  await expect(text(page, "arXiv has no paper 2701.99999")).toBeVisible();
});
