import { type Day, shiftDay } from "../../src/model/day";
import type { EntryKind, FeedEntry } from "../../src/model/listing";
import {
  neighboursOf,
  newIds,
  oldStyleId,
  REVISION_DAYS,
  samplePaper,
  type SamplePaper,
} from "./papers";

/** A subject's sample listing in arXiv's order: new, cross-lists, its own replacements, the others'. */
export function sampleEntries(subject: string, day: Day): FeedEntry[] {
  if (newIds(subject, day).length === 0) return [];
  const listed = (ids: string[]): SamplePaper[] =>
    ids
      .sort()
      .flatMap((id) => samplePaper(id, day) ?? [])
      .filter(({ categories }) => categories.includes(subject));
  const idsOfOthers = (on: Day): string[] =>
    neighboursOf(subject).flatMap((other) => (other === subject ? [] : newIds(other, on)));
  const earlier = shiftDay(day, -REVISION_DAYS);
  const older = [
    ...listed([...newIds(subject, earlier), oldStyleId(subject)]),
    ...listed(idsOfOthers(earlier)),
  ];

  const runs: [EntryKind, SamplePaper[]][] = [
    ["new", listed(newIds(subject, day))],
    ["cross", listed(idsOfOthers(day))],
    ["replacement", older.filter(({ version }) => version > 1)],
  ];
  return runs
    .flatMap(([kind, papers]) => papers.map((paper) => ({ kind, paper })))
    .map((entry, place) => ({ ...entry, index: place + 1 }));
}
