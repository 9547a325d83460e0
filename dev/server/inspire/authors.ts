import { searchWords } from "../../../src/model/searchText";
import { SAMPLE_AUTHORS, type SampleAuthor } from "../../samples/authors";
import type { Hosts } from "../hostReply";
import { missingRecord, searchReply } from "./envelope";

const identifiersOf = ({ bai, orcid, recid }: SampleAuthor) => [
  { schema: "ORCID", value: orcid },
  { schema: "INSPIRE BAI", value: bai },
  { schema: "INSPIRE ID", value: `INSPIRE-0${recid}` },
];

const hitOf = (author: SampleAuthor) => ({
  metadata: {
    control_number: author.recid,
    name: { value: `${author.family}, ${author.given}` },
    ids: identifiersOf(author),
    positions: [{ institution: author.institution, current: true }],
  },
});

function search(q: string): SampleAuthor[] {
  if (q.startsWith("control_number:"))
    return SAMPLE_AUTHORS.filter(({ recid }) => q.includes(String(recid)));
  if (q.startsWith("ids.value:"))
    return SAMPLE_AUTHORS.filter((author) =>
      identifiersOf(author).some(({ value }) => q === `ids.value:"${value}"`),
    );
  // As on INSPIRE, a name matches loosely, and strangers follow the best matches.
  const words = searchWords(q);
  const score = ({ given, family }: SampleAuthor): number =>
    searchWords(`${given} ${family}`).filter((word) => words.includes(word)).length;
  return SAMPLE_AUTHORS.toSorted((first, second) => score(second) - score(first));
}

export const inspireAuthors: Hosts = (url) => {
  const recid = Number(url.pathname.split("/")[3]);
  if (!recid) return searchReply(url, search(url.searchParams.get("q") ?? "").map(hitOf));
  const author = SAMPLE_AUTHORS.find((candidate) => candidate.recid === recid);
  return author ? Response.json(hitOf(author)) : missingRecord();
};
