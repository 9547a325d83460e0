// Sample data. Every sample name belongs to two authors, whose citations grow day by day.
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import { type Day, shiftDay } from "../../src/model/day";
import { foldForSearch } from "../../src/model/searchText";
import { diceFor } from "./dice";
import { newIds, samplePaper } from "./papers";
import { SAMPLE_NAMES, sampleName, sampleTitle } from "./prose";

const INSTITUTIONS = [
  "Northmere U.",
  "Inst. Theor. Phys., Valdora",
  "Kestrel Natl. Lab.",
  "U. of Sarnholm",
  "Tessaly Polytechnic",
];
const COUNTING_STARTS = "2024-01-01";
const CITATIONS_A_DAY = 2;
const DAYS_BETWEEN_PAPERS = 21;

const plain = (name: string): string =>
  foldForSearch(name).replace(/^./, (initial) => initial.toUpperCase());

export const SAMPLE_AUTHORS = SAMPLE_NAMES.flatMap((name, place) =>
  [1, 2].map((namesake) => {
    const serial = 2 * place + namesake;
    return {
      ...name,
      recid: 9_000_000 + serial,
      bai: `${plain(name.given)}.${plain(name.family)}.${namesake}`,
      orcid: `0000-0000-0000-${String(serial).padStart(4, "0")}`,
      institution: INSTITUTIONS[serial % INSTITUTIONS.length],
      // Every hundredth is in a large collaboration.
      earlyPapers: serial % 100 === 0 ? 2500 : diceFor(`author ${serial}`).between(10, 80),
    };
  }),
);

export type SampleAuthor = (typeof SAMPLE_AUTHORS)[number];
export type SampleRecord = {
  recid: number;
  created: Day;
  title: string;
  authors: string[];
  arxivId?: string;
  citations: number;
};

const daysSinceStart = (day: Day): number =>
  Math.max(0, differenceInCalendarDays(parseISO(day), parseISO(COUNTING_STARTS)));

function record(recid: number, created: Day, citations: number, onArxiv: boolean): SampleRecord {
  const dice = diceFor(`record ${recid}`);
  const paper = onArxiv ? samplePaper(newIds("hep-th", created)[recid % 8] ?? "", created) : null;
  return {
    recid,
    created,
    citations,
    title: paper?.title ?? sampleTitle(dice),
    authors: paper?.authors ?? [sampleName(dice)],
    arxivId: paper?.arxivId,
  };
}

/** Newest first. */
export function papersBy({ recid, earlyPapers }: SampleAuthor, today: Day): SampleRecord[] {
  const first = (recid % 1000) * 10_000;
  const gained = CITATIONS_A_DAY * daysSinceStart(today);
  const early = Array.from({ length: earlyPapers }, (_, place) =>
    record(
      first + place,
      "2020-01-01",
      ((first + place) % 97) + Math.floor((gained + place) / earlyPapers),
      false,
    ),
  );
  const recent = Array.from(
    { length: Math.floor(daysSinceStart(today) / DAYS_BETWEEN_PAPERS) + 1 },
    (_, place) =>
      record(
        first + earlyPapers + place,
        shiftDay(COUNTING_STARTS, place * DAYS_BETWEEN_PAPERS),
        0,
        true,
      ),
  );
  return [...early, ...recent].reverse();
}

/** Newest first. Those added at a weekend have no arXiv id. */
export function papersCiting({ recid }: SampleAuthor, since: Day, today: Day): SampleRecord[] {
  const last = CITATIONS_A_DAY * (daysSinceStart(today) + 1) - 1;
  return Array.from({ length: last + 1 - CITATIONS_A_DAY * daysSinceStart(since) }, (_, back) =>
    record(
      10 * recid + last - back,
      shiftDay(COUNTING_STARTS, Math.floor((last - back) / CITATIONS_A_DAY)),
      0,
      true,
    ),
  );
}
