import { literatureReply } from "../../dev/server/inspire/literature";
import { REVISED_ID } from "../support/papers";
import { expect, test } from "./support/fixtures";
import { addAuthor, button, openTab, paperPath, text, toast } from "./support/steps";

test("acceptance 7: 100 citations eight days ago and 112 today show as +12", async ({
  page,
  preview,
}) => {
  const cited = (citations) =>
    preview.hosts.answer("authors.recid", (url) =>
      literatureReply(url, [
        { recid: 1, created: "2020-01-01", title: "A paper", authors: [], citations },
      ]),
    );
  cited(100);
  await preview.open("/citations");
  await addAuthor(page, "Add profile", "Amara Aldermoor");
  await expect(page.getByTestId("author-card")).toContainText("100 citationsBaseline recorded");

  cited(112);
  let answerNow;
  preview.hosts.answer("refersto", (_, sample) =>
    new Promise((resolve) => (answerNow = resolve)).then(sample),
  );
  preview.setToday("2027-01-15");
  await page.reload();
  await openTab(page, "Weekly report");
  await expect(text(page, "Checking INSPIRE… 3 of 3")).toBeVisible();
  await expect(() => answerNow()).toPass();
  await expect(page.getByTestId("author-card")).toContainText("112 citations+12 since 7 Jan 2027");
  await page.getByTestId("inspire-paper").first().click();
  await expect(button(page, "Read PDF")).toBeVisible();
});

test("acceptance 8: in airplane mode the cached numbers show with their time, and no spinner", async ({
  page,
  preview,
}) => {
  await preview.open("/citations");
  await addAuthor(page, "Add profile", "0000-0000-0000-0007");
  await expect(text(page, "Baseline recorded")).toBeVisible();
  await preview.setOffline(true);
  preview.setToday("2027-01-09");
  await page.reload();
  await expect(page.getByTestId("author-card")).toContainText(
    /\d citations.*Checked 7 Jan 2027, 12:0/,
  );
  await expect(text(page, "Offline")).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
});

test("an author is watched from a paper by choosing among namesakes, and BibTeX comes from INSPIRE once known", async ({
  page,
  preview,
}) => {
  await preview.open(paperPath(REVISED_ID));
  await page.getByTestId("author-name").first().click();
  await button(page, "Watch author").click();
  await page.getByTestId("author-choice").filter({ hasText: /\.2/ }).first().click();
  await expect(toast(page)).toContainText("Watching");
  for (const name of ["Copy", "Copy BibTeX"]) await button(page, name).click();
  await expect(toast(page)).toContainText("from INSPIRE");

  await preview.open("/citations");
  await openTab(page, "Watchlist");
  await expect(page.getByTestId("author-card")).toContainText(/\d new paper/);
  await page.getByRole("button", { name: /^Remove ./ }).click();
  await button(page, "Remove").click();
  await expect(text(page, "Nobody on your watchlist")).toBeVisible();
});
