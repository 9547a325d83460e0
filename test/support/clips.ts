import { saveClip } from "../../src/clips/saveClip";
import { saveNote } from "../../src/db/repositories/clips";
import { saveListedPapers } from "../../src/db/repositories/papers";
import { openInkSession } from "../../src/ink/inkSession";
import { listedPaper } from "./papers";

export const ALL_CLIPS = { query: "", arxivId: null, bundleId: null };

/** A red pen stroke through these [x, y] fractions of the page. */
export function strokeThrough(...points) {
  return {
    tool: "pen",
    colour: "#DC2626",
    width: 0.008,
    points: points.map(([x, y]) => ({ x, y, pressure: 0.5 })),
  };
}

/** Stores a paper and a clip of it, through the app's own operations. */
export async function addClip(
  runtime,
  { arxivId = "2701.00001", paper = {}, pageNumber = 4, note = "", strokes = [], ...capture } = {},
) {
  await saveListedPapers(runtime.db, [listedPaper(arxivId, paper)], runtime.clock.now());
  const [image, thumbnail] = ["page", "thumbnail"].map((name) =>
    new TextEncoder().encode(`${name} ${pageNumber} of ${arxivId}`),
  );
  const clip = await saveClip(
    runtime,
    { arxivId, version: 1, pageNumber },
    { image, thumbnail, text: "", width: 595, height: 842, ...capture },
  );
  if (note) await saveNote(runtime.db, clip.id, note, runtime.clock.now());
  const session = await openInkSession(runtime.db, clip.id);
  for (const stroke of strokes) session.add(stroke);
  await session.settle("keep");
  return clip;
}
