import { z } from "zod";

import type { Author } from "../../model/citations";
import { bodyOf, type Remote, type RequestOptions } from "../remote";
import { authorQuery } from "./authorQuery";
import { INSPIRE_API, parseReply, searchReplyOf, searchUrl } from "./envelope";

const FIELDS = "name,ids,positions";
const NAMESAKES = 10;

const authorHit = z
  .object({
    metadata: z.object({
      control_number: z.number(),
      name: z.object({ value: z.string(), preferred_name: z.string().optional() }),
      ids: z.array(z.object({ schema: z.string(), value: z.string() })).default([]),
      positions: z
        .array(z.object({ institution: z.string().optional(), current: z.boolean().optional() }))
        .default([]),
    }),
  })
  .transform(({ metadata: { control_number, name, ids, positions } }): Author => ({
    inspireId: String(control_number),
    name: name.preferred_name ?? name.value.replace(/^([^,]+), (.+)$/, "$2 $1"),
    bai: ids.find(({ schema }) => schema === "INSPIRE BAI")?.value ?? null,
    institution: (positions.find(({ current }) => current) ?? positions[0])?.institution ?? null,
  }));

async function findAuthors(
  remote: Remote,
  q: string,
  size: number,
  options: RequestOptions,
): Promise<Author[]> {
  const reply = await remote.text(searchUrl("authors", { q, size, fields: FIELDS }), options);
  return parseReply(searchReplyOf(authorHit), bodyOf(reply)).hits.hits;
}

/** Null for an unknown or deleted record. A merged one answers as its survivor, under another id. */
export async function fetchAuthor(
  remote: Remote,
  recid: string,
  options: RequestOptions,
): Promise<Author | null> {
  const reply = await remote.text(`${INSPIRE_API}/authors/${encodeURIComponent(recid)}`, options);
  return reply.status === 404 || reply.status === 410 ? null : parseReply(authorHit, bodyOf(reply));
}

/** Those of the records that still exist under these ids. */
export function fetchAuthors(
  remote: Remote,
  recids: string[],
  options: RequestOptions,
): Promise<Author[]> {
  return findAuthors(remote, `control_number:(${recids.join(" OR ")})`, recids.length, options);
}

export async function searchAuthors(
  remote: Remote,
  typed: string,
  options: RequestOptions,
): Promise<Author[]> {
  const query = authorQuery(typed);
  if ("q" in query) return findAuthors(remote, query.q, NAMESAKES, options);
  const author = await fetchAuthor(remote, query.recid, options);
  return author ? [author] : [];
}
