import AxeBuilder from "@axe-core/playwright";

import { emulatorPorts } from "../support/emulators";
import { expect, test } from "./support/fixtures";
import { handsOn } from "./support/hands";
import {
  addAuthor,
  button,
  clipWithNote,
  feedRow,
  follow,
  newBundle,
  openTab,
  text,
  turnPages,
} from "./support/steps";

function smallControls() {
  return [
    ...document.querySelectorAll(
      "button, input, textarea, [role=tab], [role=checkbox], [role=radio], [role=switch], [role=link]",
    ),
  ]
    .filter(
      (control) =>
        control.checkVisibility({ visibilityProperty: true }) &&
        Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => control.ariaLabel ?? control.textContent);
}

for (const [width, height, colorScheme] of [
  [320, 568, "light"],
  [390, 844, "dark"],
  [820, 1180, "light"],
]) {
  test.describe(`${width} pt, ${colorScheme}`, () => {
    test.use({
      viewport: { width, height },
      colorScheme,
      contextOptions: { reducedMotion: "reduce" },
    });

    test("every screen has thumb-sized controls and nothing that axe calls serious", async ({
      page,
      preview,
    }, testInfo) => {
      test.setTimeout(300_000);
      preview.settings.emulators = emulatorPorts();
      const press = async (...names) => {
        for (const name of names)
          await page
            .getByRole("button", { name: new RegExp(`^${name}`) })
            .first()
            .click();
      };
      const closeSheet = () =>
        button(page, "Close")
          .click()
          .then(() => expect(page.getByRole("dialog")).toBeHidden());
      async function inspect(name, ready) {
        await expect(typeof ready === "string" ? text(page, ready) : ready).toBeVisible();
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ iframes: false, resultTypes: ["violations"] })
          .analyze();
        await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
        const serious = violations.filter(
          ({ impact }) => impact === "serious" || impact === "critical",
        );
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(smallControls), name).toEqual([]);
      }

      await preview.open();
      await inspect("subjects", page.getByTestId("subject:hep-th"));
      await follow(page, preview, "hep-th", "gr-qc", "math-ph");
      await inspect("feed", feedRow(page, "hep-th", 1));
      await press("Choose a day");
      await inspect("days", "Downloaded");
      await closeSheet();
      await press("Search");
      await page.getByRole("textbox").fill("entropy");
      await inspect("search", "On this device");
      await press("Back");

      await feedRow(page, "hep-th", 1).click();
      await inspect("paper", "Submitted");
      await press("Read Next", "Add to bundle");
      await newBundle(page, "Holography", "Thesis");
      await inspect("add-to-bundle", "Thesis");
      await closeSheet();
      await press("Read HTML");
      await inspect("html", page.locator("iframe"));
      await press("Back", "Read PDF");
      await expect(page.getByTestId("pdf-page:1")).toBeVisible();
      await clipWithNote(page, "Setup and conventions");
      await turnPages(page, 1, 4);
      await clipWithNote(page, String.raw`key eq. for $T_{\mu\nu}$`);
      await inspect("reader", "Edit note");
      await press("Outline");
      await inspect("contents", "Introduction");
      await closeSheet();
      await press("Edit note");
      await inspect("note", "/ 5,000");
      await closeSheet();
      await press("Close reader", "Back");

      await openTab(page, "Clips");
      await page.getByTestId("clip-card").first().click();
      await press("Write");
      await page.getByRole("radio", { name: "Highlighter" }).click();
      await (
        await handsOn(page)
      ).drag([
        [0.3 * width, 0.4 * height],
        [0.7 * width, 0.4 * height],
      ]);
      await inspect("write", "Finger");
      await press("Done");
      await inspect("clip", "Edit note");
      await press("Share as PDF");
      await inspect("share", "Save to Files");
      await closeSheet();
      await press("Back");
      await inspect("clips", "All 2");

      await openTab(page, "Library");
      await inspect("read-next", "Download all");
      await openTab(page, "Bundles");
      await inspect("bundles", "All projects");
      await press("Holography");
      await inspect("bundle", "Copy BibTeX");
      await press("Back");
      await openTab(page, "Citations");
      await inspect("no-profiles", "No profiles yet");
      await addAuthor(page, "Add profile", "Hana Eskelund");
      await expect(text(page, "Baseline recorded")).toBeVisible();
      preview.setToday("2027-01-15");
      await page.reload();
      await openTab(page, "Weekly report");
      await inspect("report", "since 7 Jan");

      await openTab(page, "Settings");
      await inspect("settings", "Last backup");
      for (const [name, ready] of Object.entries({
        Account: "Reset password",
        Backups: "Back up now",
        Subscription: "Yearly",
        About: "Thanks",
      })) {
        await press(name);
        await inspect(name.toLowerCase(), ready);
        await press("Back$");
      }
    });
  });
}
