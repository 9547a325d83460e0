import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const openTab = (page, name) => page.getByRole("tab", { name, exact: true }).click();
export const toast = (page) => page.getByRole("status");
export const feedRow = (page, subject, number) =>
  page.getByTestId(new RegExp(`^feed-row:${subject}:${number}:`)).first();

export async function follow(page, preview, ...subjects) {
  await preview.open("/subjects");
  for (const subject of subjects) {
    await page.getByRole("textbox", { name: "Search subjects" }).fill(subject);
    await page.getByTestId(`subject:${subject}`).click();
  }
  await button(page, "Done").click();
  await expect(page).toHaveURL(`${preview.origin}/`);
}

/** From the feed to the first page of that row's PDF. */
export async function readPdf(page, subject, number) {
  await feedRow(page, subject, number).click();
  await button(page, "Read PDF").click();
  await expect(page.getByTestId("pdf-page:1")).toBeInViewport();
}

export async function turnPages(page, from, to) {
  for (let next = from + 1; next <= to; next++) {
    await page.keyboard.press("ArrowRight");
    await expect(page.getByTestId(`pdf-page:${next}`)).toBeInViewport({ ratio: 0.5 });
  }
}

/** Clips the page that the reader shows. */
export async function clipWithNote(page, note) {
  await button(page, "Clip page").click();
  await button(page, "Add note").click();
  const field = page.getByRole("textbox", { name: "Note", exact: true });
  await field.fill(note);
  await button(page, "Save").click();
  await expect(field).toBeHidden();
}

/** Scrolls the list in the middle of the screen until `done` passes. */
export async function scrollUntil(page, done, step = 500) {
  await page.mouse.move(195, 400);
  await expect(async () => {
    await done().catch(async (error) => {
      await page.mouse.wheel(0, step);
      throw error;
    });
  }).toPass({ intervals: [60], timeout: 60_000 });
}

export const scrollTo = (page, locator) =>
  scrollUntil(page, () => expect(locator).toBeInViewport({ timeout: 60 }), 300);
export const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
export const paperPath = (id) => `/paper/${encodeURIComponent(id)}`;
export const text = (page, words) => page.getByText(words).filter({ visible: true }).first();
export const pdfPath = (id, page = 1) => `/pdf/${encodeURIComponent(id)}?page=${page}`;

export async function openClip(page, preview, place = 0) {
  await preview.open("/clips");
  await page.getByTestId("clip-card").nth(place).click();
  await expect(page.getByTestId("ink-surface")).toBeVisible();
}

/** The bytes of the download that a button starts. */
export async function downloadFrom(page, control) {
  const [download] = await Promise.all([page.waitForEvent("download"), control.click()]);
  return readFile(await download.path());
}

/** The paths of the app's files, under one of its folders. */
export function storedFiles(page, folder) {
  return page.evaluate(async (name) => {
    async function list(handle, path) {
      if (handle.kind === "file") return [path];
      const entries = await Array.fromAsync(handle.values());
      return (
        await Promise.all(entries.map((entry) => list(entry, `${path}/${entry.name}`)))
      ).flat();
    }
    return (await list(await navigator.storage.getDirectory(), "")).filter((path) =>
      path.startsWith(`/files/${name}/`),
    );
  }, folder);
}

export async function newBundle(page, name, project?) {
  await button(page, "New bundle").click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  if (project) await page.getByRole("textbox", { name: "Project" }).fill(project);
  await button(page, "Create").click();
  await expect(button(page, "Create")).toBeHidden();
}

export async function addAuthor(page, control, typed) {
  await button(page, control).click();
  await page.getByRole("textbox").fill(typed);
  await page.getByTestId("author-choice").first().click();
  await expect(page.getByRole("dialog")).toBeHidden();
}
