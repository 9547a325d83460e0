import archives from "./archives.json";
import { foldForSearch } from "./searchText";

type Subject = { code: string; name: string };
type Archive = Subject & { subjects: Subject[] };

export const SUBJECTS: Subject[] = archives.flatMap((archive) => archive.subjects);

/** The archives, each cut down to its subjects whose code or name holds every word of the query. */
export function searchArchives(query: string): Archive[] {
  const words = foldForSearch(query).split(/\s+/);
  return archives
    .map((archive) => ({
      ...archive,
      subjects: archive.subjects.filter(({ code, name }) =>
        words.every((word) => foldForSearch(`${code} ${name} ${archive.name}`).includes(word)),
      ),
    }))
    .filter((archive) => archive.subjects.length > 0);
}

const ALIASES = new Map([
  ["math.MP", "math-ph"],
  ["stat.TH", "math.ST"],
  ["math.IT", "cs.IT"],
  ["q-fin.EC", "econ.GN"],
  ["cs.SY", "eess.SY"],
  ["cs.NA", "math.NA"],
]);

/** RSS and the API name a subject by its alias as well. Listings do not. */
export function canonicalSubjects(codes: string[]): string[] {
  return [...new Set(codes.map((code) => ALIASES.get(code) ?? code))];
}
