import { backUp } from "../../src/backup/copies";
import { openArchive } from "../../src/backup/openArchive";
import { restoreArchive } from "../../src/backup/restore";
import { readAuthorReports } from "../../src/citations/authorReports";
import { trackAuthor } from "../../src/db/repositories/authors";
import { addToBundle, insertBundle, listBundles } from "../../src/db/repositories/bundles";
import { listClipCards } from "../../src/db/repositories/clipCards";
import { findPageText } from "../../src/db/repositories/clips";
import { readInk } from "../../src/db/repositories/ink";
import {
  bundleShelf,
  listShelf,
  listShelfPapers,
  READ_NEXT,
} from "../../src/db/repositories/shelves";
import { saveSnapshot } from "../../src/db/repositories/snapshots";
import { listFollowedSubjects, saveFollowedSubjects } from "../../src/db/repositories/subjects";
import { setQueued } from "../../src/library/readNext";
import { addClip, ALL_CLIPS, strokeThrough } from "../support/clips";
import { offlineRuntime } from "../support/runtime";

const CLIP = {
  arxivId: "hep-th/9711200",
  note: "key eq.",
  text: "anomaly",
  strokes: [strokeThrough([0.1, 0.2], [0.3, 0.4])],
};

/** A device whose library has something of every kind. Each clipped paper is also queued, and in each bundle. */
export async function deviceWith({
  subjects = ["hep-th"],
  clips = [CLIP],
  bundles = ["Holography"],
  citations = [100],
} = {}) {
  const runtime = await offlineRuntime();
  const { db, newId } = runtime;
  await saveFollowedSubjects(db, subjects, 0);
  for (const [place, name] of bundles.entries())
    await insertBundle(
      db,
      newId(),
      { name: `${place} ${name}`, colour: "#3B82F6", project: name },
      true,
      0,
    );
  for (const clip of clips) {
    const { arxivId } = await addClip(runtime, clip);
    await setQueued(runtime, arxivId, true);
    for (const { id } of await listBundles(db)) await addToBundle(db, id, arxivId, 0);
  }
  for (const [place, count] of citations.entries()) {
    await trackAuthor(
      db,
      { inspireId: `${place}`, name: "Ada Sample", bai: null, institution: null },
      "profile",
      true,
      0,
    );
    const citing = {
      role: "citing",
      recid: "2",
      title: "A citing paper",
      byline: "",
      arxivId: null,
      addedAt: 1,
    };
    await saveSnapshot(
      db,
      `${place}`,
      { takenAt: 1, totalCitations: count, paperCitations: [{ recid: "1", count }] },
      [citing],
    );
  }
  return runtime;
}

/** The library as the app's screens read it, with images by their bytes. */
export async function libraryOf({ db, files }) {
  const clipOf = async ({ pageImagePath, thumbnailPath, ...clip }) => ({
    ...clip,
    images: [await files.read(pageImagePath), await files.read(thumbnailPath)],
    text: await findPageText(db, clip.id),
    ink: await readInk(db, clip.id),
  });
  return {
    subjects: await listFollowedSubjects(db),
    clips: await Promise.all((await listClipCards(db, ALL_CLIPS, 99)).map(clipOf)),
    foundBySearch: (await listClipCards(db, { ...ALL_CLIPS, query: "sample" }, 99)).map(
      ({ id }) => id,
    ),
    bundles: await Promise.all(
      (await listBundles(db)).map(async (bundle) => [
        bundle,
        await listShelfPapers(db, bundleShelf(bundle.id)),
      ]),
    ),
    readNext: await listShelf(db, READ_NEXT),
    authors: await readAuthorReports(db),
  };
}

export async function zipOf(runtime) {
  return runtime.files.read(await runtime.backupStore.get((await backUp(runtime)).id));
}

export async function restoreZip(runtime, bytes) {
  runtime.files.contents.set("tmp/any name.zip", bytes);
  await restoreArchive(runtime, await openArchive(runtime.files, "tmp/any name.zip"));
  return runtime;
}
