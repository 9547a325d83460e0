import type { IncomingMessage } from "node:http";
import { blob } from "node:stream/consumers";

import { notFound } from "./hostReply";

/** The server's end of the preview's BackupStore. It holds the zips for as long as the server runs. */
export function backupShelf(): (id: string, request: IncomingMessage) => Promise<Response> {
  const zips = new Map<string, Blob>();
  return async (id, request) => {
    if (request.method === "PUT") zips.set(id, (await blob(request)) as Blob);
    else if (request.method === "DELETE") zips.delete(id);
    else if (id) return zips.has(id) ? new Response(zips.get(id)) : notFound();
    return Response.json([...zips].map(([name, { size }]) => ({ id: name, sizeBytes: size })));
  };
}
