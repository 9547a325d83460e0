import { z } from "zod";

import { Failure } from "../../model/failure";

export const INSPIRE_API = "https://inspirehep.net/api";

export function searchUrl(
  collection: "authors" | "literature",
  parameters: Record<string, string | number>,
): string {
  const query = Object.entries(parameters).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return `${INSPIRE_API}/${collection}?${query.join("&")}`;
}

type SearchReply<Hit> = { hits: { total: number; hits: Hit[] }; links?: { next?: string } };

export function searchReplyOf<Hit>(hit: z.ZodType<Hit>): z.ZodType<SearchReply<Hit>> {
  return z.object({
    hits: z.object({ total: z.number(), hits: z.array(hit) }),
    links: z.object({ next: z.string().optional() }).optional(),
  });
}

export function parseReply<Reply>(shape: z.ZodType<Reply>, json: string): Reply {
  try {
    return shape.parse(JSON.parse(json));
  } catch {
    throw new Failure("unreadable", "INSPIRE's reply could not be read.");
  }
}
