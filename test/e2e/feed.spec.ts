import { sampleEntries } from "../../dev/samples/listings";
import { newListingMarkup } from "../../dev/server/arxiv/listingMarkup";
import { captureText, needsCaptures } from "../support/captures";
import { entriesOf } from "../support/papers";
import { TODAY } from "../support/services";
import { expect, test } from "./support/fixtures";
import {
  button,
  feedRow,
  follow,
  openTab,
  scrollTo,
  scrollUntil,
  text,
  toast,
} from "./support/steps";

const daySelector = (page) => page.getByRole("button", { name: /^Choose a day/ });
const listing =
  (subject, day, entries = sampleEntries(subject, day)) =>
  () =>
    new Response(newListingMarkup(subject, day, entries));
const rowIds = (page) =>
  page.getByTestId(/^feed-row:/).evaluateAll((rows) => rows.map((row) => row.dataset.testid));

async function expectRowsOnScrolling(page, expected) {
  const seen = new Set();
  await scrollUntil(page, async () => {
    for (const id of await rowIds(page)) seen.add(id);
    expect([...seen]).toEqual(expect.arrayContaining(expected));
  });
}

test("acceptance 1: following hep-th shows the day's papers numbered from 1, new before cross-lists", async ({
  page,
  preview,
}) => {
  await follow(page, preview, "hep-th");
  const entries = sampleEntries("hep-th", TODAY);
  await expect(daySelector(page)).toContainText("7 Jan 2027");
  await expect(feedRow(page, "hep-th", 1)).toContainText(/^1.*new hep-th/);
  await expectRowsOnScrolling(
    page,
    entries.map(({ index, paper }) => `feed-row:hep-th:${index}:${paper.arxivId}`),
  );

  const firstCross = entries.find(({ kind }) => kind === "cross").index;
  await daySelector(page).click();
  await page.getByRole("button", { name: /^Thursday 7 Jan/ }).click();
  await scrollTo(page, feedRow(page, "hep-th", firstCross));
  await expect(feedRow(page, "hep-th", firstCross - 1)).toContainText("new hep-th");
  await expect(feedRow(page, "hep-th", firstCross)).toContainText("cross-list");
});

test("the real listing of 29 July 2026 shows all 76 rows, however old it is", async ({
  page,
  preview,
}) => {
  test.skip(Boolean(needsCaptures.skip), "CAPTURES_DIR is not set");
  preview.hosts.answer(
    "/list/",
    () => new Response(captureText("arxiv/list-new/hep-th_2026-07-29.html")),
  );
  await follow(page, preview, "hep-th");
  await expect(text(page, "hep-th · 23 new · 22 cross · 31 replaced")).toBeVisible();
  const { entries } = JSON.parse(captureText("arxiv/list-new/hep-th_2026-07-29.expected.json"));
  await expectRowsOnScrolling(
    page,
    entries.map(({ index, arxivId }) => `feed-row:hep-th:${index}:${arxivId}`),
  );
});

test("the three real listings of 9 August 2024 show each of 110 papers under its printed number", async ({
  page,
  preview,
}) => {
  test.skip(Boolean(needsCaptures.skip), "CAPTURES_DIR is not set");
  const subjects = ["hep-th", "gr-qc", "hep-ph"];
  const firstRows = new Map();
  for (const subject of subjects) {
    const saved = (ending) => captureText(`arxiv/list-new/${subject}_2024-08-09.${ending}`);
    preview.hosts.answer(`/list/${subject}/`, () => new Response(saved("html")));
    for (const { index, arxivId } of JSON.parse(saved("expected.json")).entries)
      if (!firstRows.has(arxivId))
        firstRows.set(arxivId, `feed-row:${subject}:${index}:${arxivId}`);
  }
  preview.setToday("2024-08-09");
  await follow(page, preview, ...subjects);
  await expect.poll(() => preview.hosts.requests.length).toBe(3);
  await expect(text(page, "Checking arXiv")).toBeHidden();
  expect(firstRows.size).toBe(110);
  await expectRowsOnScrolling(page, [...firstRows.values()]);
});

test("with no subjects the feed asks for some", async ({ page, preview }) => {
  await follow(page, preview);
  await expect(text(page, "Pick subjects to fill your feed")).toBeVisible();
});

test("rows show maths, comments and abstracts, and hiding a kind or reordering subjects keeps the numbers", async ({
  page,
  preview,
}) => {
  const entries = entriesOf("new 2612.00001", "cross 2701.00002", "replacement 2701.00003");
  entries[0].paper.title = String.raw`$\barν$ in $\sqrt{-g}$ gravity`;
  entries[2].paper.comments = "v2: eq. 12 corrected";
  preview.hosts.answer("/hep-th/", listing("hep-th", TODAY, entries));
  preview.hosts.answer("/gr-qc/", listing("gr-qc", TODAY, entriesOf("new 2701.00002")));
  await follow(page, preview, "hep-th", "gr-qc");
  await expect(feedRow(page, "hep-th", 1)).toContainText("ν̄ in √(−g) gravity");
  await expect(feedRow(page, "hep-th", 2)).toContainText("also gr-qc 1");
  await expect(feedRow(page, "hep-th", 3)).toContainText("v2: eq. 12 corrected");
  await button(page, "Show abstract").first().click();
  await expect(text(page, "A sample abstract.")).toBeVisible();

  const underGrQc = [
    "feed-row:gr-qc:1:2701.00002",
    "feed-row:hep-th:1:2612.00001",
    "feed-row:hep-th:3:2701.00003",
  ];
  await button(page, "Filter").click();
  await page.getByRole("checkbox", { name: "Cross-lists" }).click();
  await expect.poll(async () => (await rowIds(page)).sort()).toEqual(underGrQc);
  await page.getByRole("checkbox", { name: "Cross-lists" }).click();
  await page.getByRole("textbox").fill("gr-qc 1");
  await expect.poll(() => rowIds(page)).toEqual(["feed-row:hep-th:2:2701.00002"]);
  await button(page, "Filter").click();

  for (const name of ["Edit subjects", "Reorder", "Move gr-qc up", "Close", "Done"])
    await button(page, name).click();
  await expect.poll(async () => (await rowIds(page)).sort()).toEqual(underGrQc);
});

test("no papers, not updated yet and failed are different states, each of one subject", async ({
  page,
  preview,
}) => {
  preview.hosts.answer("/hep-lat/", listing("hep-lat", TODAY, []));
  preview.hosts.answer("/gr-qc/new", listing("gr-qc", "2027-01-06"));
  const mend = preview.hosts.answer("/hep-ph", () => new Response("", { status: 500 }));
  await follow(page, preview, "gr-qc", "hep-lat", "hep-ph", "hep-th");
  await expect(feedRow(page, "hep-th", 1)).toBeVisible();
  for (const state of ["Not updated yet", "No papers", /failed.*500/])
    await expect(text(page, state)).toBeVisible();

  mend();
  await button(page, "Retry").click();
  await expect(feedRow(page, "hep-ph", 1)).toBeVisible();
  await button(page, "Show 6 Jan").click();
  await expect(daySelector(page)).toContainText("6 Jan 2027");
  await expect(feedRow(page, "gr-qc", 1)).toBeVisible();
});

test("offline, the feed reopens from its cache where the user stopped", async ({
  page,
  preview,
}) => {
  await follow(page, preview, "hep-th", "hep-lat");
  await expect.poll(() => preview.hosts.requests.length).toBe(2);
  await expect(text(page, "Checking arXiv")).toBeHidden();
  await button(page, "hep-lat").click();
  await expect(feedRow(page, "hep-lat", 1)).toBeInViewport();
  await expect.poll(() => page.evaluate(() => localStorage["feed-bookmark"])).toContain("hep-lat");

  await preview.setOffline(true);
  await page.reload();
  await expect(text(page, /Offline.*7 Jan 2027, 12:0/)).toBeVisible();
  await expect(feedRow(page, "hep-lat", 1)).toBeInViewport();
  await expect(feedRow(page, "hep-lat", 3)).toBeInViewport();

  await daySelector(page).click();
  await page.getByRole("button", { name: /^Monday 4 Jan/ }).click();
  await expect(text(page, "Not downloaded")).toBeVisible();
  await preview.setOffline(false);
  await expect(text(page, "from catch-up")).toBeVisible();
});

test("after two weeks away, the missed days are marked and scrolling leads into them", async ({
  page,
  preview,
}) => {
  await follow(page, preview, "hep-lat");
  await expect(feedRow(page, "hep-lat", 1)).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage["feed-bookmark"])).toContain(TODAY);
  preview.setToday("2027-01-21");
  await page.reload();
  await expect(daySelector(page)).toContainText("21 Jan 2027 · 9 days unread");
  await scrollUntil(page, () =>
    expect(daySelector(page)).toContainText("20 Jan 2027 · 8 days unread", { timeout: 150 }),
  );
});

test("when every reply is 429 the waits are shown, then one toast, and the cache stays usable", async ({
  page,
  preview,
}) => {
  preview.settings.waitScale = 0.06;
  await follow(page, preview, "hep-th");
  await expect(feedRow(page, "hep-th", 1)).toBeVisible();
  preview.hosts.answer("", () => new Response("Rate exceeded.", { status: 429 }));
  await button(page, "Refresh").click();
  await expect(text(page, /Retrying in (5\d|60) s/)).toBeVisible();
  await button(page, "Show abstract").first().click();
  await expect(toast(page)).toContainText("arXiv is busy");
  await expect(feedRow(page, "hep-th", 1)).toBeVisible();
  expect(preview.hosts.requests).toHaveLength(5);
});

for (const timezoneId of ["Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test("on a Saturday the feed shows Friday's listing under its own date", async ({
      page,
      preview,
    }) => {
      preview.setToday("2027-01-09");
      await follow(page, preview, "hep-th");
      await expect(feedRow(page, "hep-th", 1)).toBeVisible();
      await expect(daySelector(page)).toHaveAccessibleName("Choose a day: Friday 8 Jan 2027");
    });
  });
}

test("opening a paper or another tab and coming back keeps the scroll position", async ({
  page,
  preview,
}) => {
  await follow(page, preview, "hep-th");
  const row = feedRow(page, "hep-th", 16);
  await scrollTo(page, row);
  await row.hover();
  const { y } = await row.boundingBox();
  await row.click();
  await button(page, "Read Next").click();
  await button(page, "Back").click();
  await expect(row.getByLabel("In Read Next")).toBeVisible();
  for (const name of ["Clips", "Feed"]) await openTab(page, name);
  await expect.poll(async () => Math.abs((await row.boundingBox()).y - y)).toBeLessThan(2);
  expect((await rowIds(page)).length).toBeLessThan(20);
});
