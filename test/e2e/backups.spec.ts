import { strToU8, zipSync } from "fflate";

import { BACKUPS_PATH } from "../../dev/previewSettings";
import { oldStyleId } from "../../dev/samples/papers";
import { emulatorPorts, freshLogin } from "../support/emulators";
import { expect, test } from "./support/fixtures";
import { handsOn } from "./support/hands";
import {
  button,
  clipWithNote,
  downloadFrom,
  feedRow,
  follow,
  newBundle,
  openClip,
  openTab,
  paperPath,
  readPdf,
  storedFiles,
  text,
  toast,
} from "./support/steps";

async function signIn(page, [email, password], how) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, how).click();
}

async function pickFile(page, control, bytes) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), control.click()]);
  await chooser.setFiles({
    name: "renamed (1).zip",
    mimeType: "application/zip",
    buffer: Buffer.from(bytes),
  });
}

async function deleteTheApp(page, { origin }) {
  await page.goto("about:blank");
  await (
    await page.context().newCDPSession(page)
  ).send("Storage.clearDataForOrigin", { origin, storageTypes: "all" });
}

for (const [how, backupsOnDevice] of Object.entries({
  "from a store that outlives the app": false,
  "from the shipped store and a saved file": true,
})) {
  test(`acceptance 9: after reinstalling and signing in, bundles, clips and ink return ${how}`, async ({
    page,
    preview,
  }) => {
    test.slow();
    Object.assign(preview.settings, { emulators: emulatorPorts(), backupsOnDevice });
    const login = freshLogin();
    await preview.open("/account");
    await signIn(page, login, "Create account");
    await expect(text(page, "Signed in")).toBeVisible();

    await preview.open(paperPath(oldStyleId("hep-th")));
    await button(page, "Add to bundle").click();
    await newBundle(page, "Holography");
    for (const name of ["Close", "Read PDF"]) await button(page, name).click();
    await clipWithNote(page, "key eq.");
    await openClip(page, preview);
    await (await handsOn(page)).penStroke([80, 300], [300, 350]);
    await button(page, "Done").click();
    await expect(button(page, "Write")).toBeVisible();
    await page.reload();
    const ink = await page.getByTestId("ink-stroke").getAttribute("d");

    await preview.open("/backups");
    const zip = await downloadFrom(page, button(page, "Save copy to Files"));
    await expect(text(page, "On this device only")).toBeVisible();
    await expect(text(page, "Pending")).toBeHidden({ timeout: 30_000 });

    await deleteTheApp(page, preview);
    await preview.open("/clips");
    await expect(text(page, "No clips yet")).toBeVisible();
    await preview.open("/account");
    await signIn(page, login, "Sign in");
    await expect(text(page, "Signed in")).toBeVisible();
    await preview.open("/settings");
    await page.getByRole("button", { name: /^Backups/ }).click();
    await button(page, "Restore").click();
    const newest = page.getByTestId("backup-choice").first();
    await (backupsOnDevice ? pickFile(page, newest, zip) : newest.click());
    await expect(text(page, "1 clip, 1 ink stroke, 1 bundle")).toBeVisible();
    await button(page, "Restore this backup").click();
    await expect(toast(page)).toContainText("Library restored");

    await button(page, "Back").click();
    for (const name of ["Library", "Bundles"]) await openTab(page, name);
    await expect(page.getByTestId("bundle-row")).toContainText("Holography1 paper");
    await openClip(page, preview);
    await expect(text(page, "key eq.")).toBeVisible();
    await expect(page.getByTestId("ink-stroke")).toHaveAttribute("d", ink);
    await expect(page.getByRole("img", { name: "Clipped page 1" })).toHaveJSProperty(
      "naturalWidth",
      1600,
    );
  });
}

test("on a new phone, the first screen leads to a restore, and Done keeps the restored subjects", async ({
  page,
  preview,
}) => {
  await follow(page, preview, "gr-qc");
  await expect(feedRow(page, "gr-qc", 1)).toBeVisible();
  await preview.open("/backups");
  const zip = await downloadFrom(page, button(page, "Save copy to Files"));
  await deleteTheApp(page, preview);

  await preview.open("/");
  await page.getByTestId("subject:hep-th").click();
  for (const name of ["Unfollow hep-th", "Restore a backup"]) await button(page, name).click();
  await pickFile(page, button(page, "Import from file"), zip);
  await button(page, "Restore this backup").click();
  await expect(toast(page)).toContainText("Library restored");
  for (const name of ["Back", "Done"]) await button(page, name).click();
  await expect(feedRow(page, "gr-qc", 1)).toBeVisible();
});

test("acceptance 11: a file with a higher schema version is refused and the library is unchanged", async ({
  page,
  preview,
}) => {
  await preview.open("/library");
  await newBundle(page, "Mine");
  await preview.open("/backups");
  await pickFile(
    page,
    button(page, "Import from file"),
    zipSync({ "manifest.json": strToU8('{"app":"daysheaf","schemaVersion":999}') }),
  );
  await expect(text(page, "Update the app to restore this backup")).toBeVisible();
  await preview.open("/library");
  await expect(page.getByTestId("bundle-row")).toContainText("Mine");
});

test("a tap made while the automatic backup runs is not lost", async ({ page, preview }) => {
  let letItFinish;
  const finishing = new Promise((resolve) => (letItFinish = resolve));
  await page.route(`**${BACKUPS_PATH}/backup-*`, (route) => finishing.then(() => route.continue()));
  await preview.open("/library");
  await newBundle(page, "Mine");
  await preview.open("/backups");
  await expect(text(page, "Backing up…")).toBeVisible();

  await button(page, "Restore").hover();
  await page.mouse.down();
  letItFinish();
  await expect(text(page, "Last backup")).toBeVisible();
  await page.mouse.up();
  await expect(page.getByTestId("backup-choice").first()).toBeVisible();
});

test("a sign-in error shows in the Account row; Google signs in; and an account can be deleted", async ({
  page,
  preview,
}) => {
  preview.settings.emulators = emulatorPorts();
  const accountRow = page.getByRole("button", { name: /^Account/ });
  const login = freshLogin();
  await preview.open("/settings");
  await accountRow.click();
  await signIn(page, login, "Sign in");
  await expect(page.getByRole("alert")).toContainText("password is wrong");
  await button(page, "Back").click();
  await expect(accountRow).toContainText("password is wrong");

  await accountRow.click();
  for (const name of ["Continue with Google", "Sign out"]) await button(page, name).click();
  await signIn(page, login, "Create account");
  await button(page, "Sign out").click();
  await signIn(page, login, "Reset password");
  await expect(toast(page)).toContainText("reset your password");
  for (const name of ["Sign in", "Delete account", "Delete for good"])
    await button(page, name).click();
  await signIn(page, login, "Sign in");
  await expect(page.getByRole("alert")).toContainText("password is wrong");
});

test("a clip says when its image is lost; a backup names it, or mends it from an earlier copy", async ({
  page,
  preview,
}) => {
  const loseImages = () =>
    page.evaluate(async () => {
      const files = await (await navigator.storage.getDirectory()).getDirectoryHandle("files");
      await files.removeEntry("clips", { recursive: true });
    });
  async function backUpNow(outcome) {
    await preview.open("/backups");
    await button(page, "Back up now").click();
    await expect(toast(page)).toContainText(outcome);
  }
  await follow(page, preview, "hep-th");
  await readPdf(page, "hep-th", 1);
  await clipWithNote(page, "copied");
  await backUpNow(/Backed up$/);
  await preview.open("/");
  await readPdf(page, "hep-th", 2);
  await clipWithNote(page, "never copied");
  await loseImages();

  await openClip(page, preview);
  await expect(text(page, "has lost the page's image")).toBeVisible();
  await backUpNow("Backed up without 2 images");
  expect(await storedFiles(page, "clips")).toHaveLength(2);
});
