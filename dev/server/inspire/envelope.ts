type Hit = { created?: string; metadata: { control_number: number } };

export const missingRecord = (): Response =>
  Response.json({ status: 404, message: "PID does not exist." }, { status: 404 });

/** One page of a search, cut down to the fields asked for. */
export function searchReply(url: URL, hits: Hit[]): Response {
  const size = Number(url.searchParams.get("size") ?? 10);
  const page = Number(url.searchParams.get("page") ?? 1);
  const fields = url.searchParams
    .get("fields")
    ?.split(",")
    .map((path) => path.split(".")[0]);
  const isAsked = ([name]: [string, unknown]): boolean =>
    !fields || name === "control_number" || fields.includes(name);
  const next = new URL(url);
  next.searchParams.set("page", String(page + 1));
  return Response.json({
    hits: {
      total: hits.length,
      hits: hits.slice((page - 1) * size, page * size).map(({ created, metadata }) => ({
        id: String(metadata.control_number),
        created,
        metadata: Object.fromEntries(Object.entries(metadata).filter(isAsked)),
      })),
    },
    links: { self: url.href, next: page * size < hits.length ? next.href : undefined },
  });
}
