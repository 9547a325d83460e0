// Sample data. A paper's id encodes its day, subject and place, so any id can be answered without a catalogue.
import { isValid } from "date-fns/isValid";
import { isWeekend } from "date-fns/isWeekend";
import { parseISO } from "date-fns/parseISO";

import { type Day, shiftDay } from "../../src/model/day";
import type { Paper } from "../../src/model/paper";
import { SUBJECTS } from "../../src/model/subjects";
import { diceFor } from "./dice";
import { sampleAbstract, sampleName, sampleTitle } from "./prose";

export type SamplePaper = Paper & { version: number; submittedAt: number; updatedAt: number };
type Origin = { day: Day; subject: string; place: number };

/** Every odd-placed paper is revised this many days after it appears. */
export const REVISION_DAYS = 28;
const PLACES = 20;
const WITHDRAWN_PLACE = 5;
const NO_HTML_PLACE = 3;
const OLD_STYLE_DAY = "2001-01-15";

const CODES = SUBJECTS.map(({ code }) => code);
const OVERLAPPING = ["hep-th", "gr-qc", "hep-ph", "quant-ph", "math-ph"];

const instantOf = (day: Day): number => Date.parse(day) - 8 * 3_600_000;

/** The ids that a subject announces as new on a day. */
export function newIds(subject: string, day: Day): string[] {
  if (isWeekend(parseISO(day))) return [];
  const first = ((Number(day.slice(8)) - 1) * CODES.length + CODES.indexOf(subject)) * PLACES + 1;
  const count = diceFor(subject + day).between(8, 16);
  return Array.from(
    { length: count },
    (_, step) => `${day.slice(2, 4)}${day.slice(5, 7)}.${String(first + step).padStart(5, "0")}`,
  );
}

/** Each subject has one paper with an id of the old form. */
export function oldStyleId(subject: string): string {
  return `${subject.split(".")[0]}/0101${800 + CODES.indexOf(subject)}`;
}

function originOf(arxivId: string): Origin | null {
  if (arxivId.includes("/")) {
    const subject = CODES.find((code) => oldStyleId(code) === arxivId);
    return subject ? { day: OLD_STYLE_DAY, subject, place: 1 } : null;
  }
  const serial = Number(arxivId.slice(5)) - 1;
  const slot = Math.floor(serial / PLACES);
  const dayOfMonth = String(Math.floor(slot / CODES.length) + 1).padStart(2, "0");
  const day = `20${arxivId.slice(0, 2)}-${arxivId.slice(2, 4)}-${dayOfMonth}`;
  const subject = CODES[slot % CODES.length];
  const exists = subject && isValid(parseISO(day)) && newIds(subject, day).includes(arxivId);
  return exists ? { day, subject, place: (serial % PLACES) + 1 } : null;
}

/** The subjects that cross-list with this one, itself included. */
export function neighboursOf(subject: string): string[] {
  if (OVERLAPPING.includes(subject)) return OVERLAPPING;
  const others = CODES.filter((code) => !OVERLAPPING.includes(code));
  const start = Math.floor(others.indexOf(subject) / 4) * 4;
  return others.slice(start, start + 4);
}

/** A paper as it stands on a day, at one version or at its latest. Null if it does not exist by then. */
export function samplePaper(
  arxivId: string,
  today: Day,
  wantedVersion: number | null = null,
): SamplePaper | null {
  const origin = originOf(arxivId);
  if (!origin || origin.day > today) return null;
  const { day, subject, place } = origin;
  const revisedOn = shiftDay(day, REVISION_DAYS);
  const latest = place % 2 === 1 && revisedOn <= today ? 2 : 1;
  const version = wantedVersion ?? latest;
  if (version > latest) return null;

  const dice = diceFor(arxivId);
  const revised = version === 2;
  const withdrawn = revised && place === WITHDRAWN_PLACE;
  const published = revised && place === 1;
  const crossLists = Array.from({ length: dice.pick([0, 0, 1, 1, 2]) }, () =>
    dice.pick(neighboursOf(subject)),
  );
  const names = Array.from({ length: dice.pick([1, 2, 2, 3, 3, 4, 6, 24]) }, () =>
    sampleName(dice),
  );
  const correction = `v2: eq. ${dice.between(3, 30)} corrected, references added`;
  return {
    arxivId,
    version,
    title: sampleTitle(dice),
    abstract: sampleAbstract(dice),
    authors: [...new Set(names)],
    primaryCategory: subject,
    categories: [...new Set([subject, ...crossLists])],
    comments: withdrawn
      ? "A sign error in section 3 undoes the main claim"
      : revised
        ? correction
        : "10 pages",
    journalRef: published
      ? `Sample J. Phys. ${dice.between(10, 99)} (${day.slice(0, 4)}) ${dice.between(100, 999)}`
      : null,
    doi: published ? `10.5555/sample.${arxivId.slice(-5)}` : null,
    hasHtml: place !== NO_HTML_PLACE && day !== OLD_STYLE_DAY && !withdrawn,
    withdrawn,
    submittedAt: instantOf(day),
    updatedAt: instantOf(revised ? revisedOn : day),
  };
}
