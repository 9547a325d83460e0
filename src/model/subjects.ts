import archives from "./archives.json";
import { matchesWords, searchWords } from "./searchText";

export type Subject = { code: string; name: string };
export type Archive = Subject & { subjects: Subject[] };

export const SUBJECTS: Subject[] = archives.flatMap((archive) => archive.subjects);

/** The archives, each cut down to its subjects whose code or name holds every word of the query. */
export function searchArchives(query: string): Archive[] {
  const words = searchWords(query);
  return archives
    .map((archive) => ({
      ...archive,
      subjects: archive.subjects.filter(({ code, name }) =>
        matchesWords(`${code} ${name} ${archive.name}`, words),
      ),
    }))
    .filter((archive) => archive.subjects.length > 0);
}
