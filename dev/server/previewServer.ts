import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { Writable } from "node:stream";

import type { Day } from "../../src/model/day";
import { HOSTS } from "../../src/remote/hosts";
import {
  BACKUPS_PATH,
  HOSTS_PATH,
  type PreviewSettings,
  SETTINGS_ELEMENT_ID,
} from "../previewSettings";
import type { AppSource } from "./appSource";
import { backupShelf } from "./backupShelf";
import { type Hosts, notFound, textReply } from "./hostReply";

/** Read at every request, so a test may change them as it goes. */
type PreviewOptions = { app?: AppSource; hosts: Hosts; settings: PreviewSettings };

type PreviewServer = { origin: string; close(): void };

/** The offset that puts the clock at noon, UTC, on that day. */
export function clockOffsetTo(today: Day): number {
  return Date.parse(`${today}T12:00:00Z`) - Date.now();
}

async function send(reply: Response, response: ServerResponse): Promise<void> {
  response.writeHead(reply.status, {
    ...Object.fromEntries(reply.headers),
    "cache-control": "no-store",
  });
  if (reply.body) await reply.body.pipeTo(Writable.toWeb(response));
  else response.end();
}

async function answer(
  { app, hosts, settings }: PreviewOptions,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const path = request.url ?? "/";
  if (path.startsWith(`${HOSTS_PATH}/`)) {
    const url = new URL(`https:/${path.slice(HOSTS_PATH.length)}`);
    const known = Object.hasOwn(HOSTS, url.host);
    return send(
      known ? await hosts(url, Date.now() + settings.clockOffsetMs) : notFound(),
      response,
    );
  }
  if (!app) return send(notFound(), response);
  // sqlite-wasm first looks for its binary beside its script, and logs errors when it is not there.
  if (path.endsWith("/sqlite3.wasm")) {
    const binary = await readFile(require.resolve("@sqlite.org/sqlite-wasm/sqlite3.wasm"));
    return send(
      new Response(binary, { headers: { "content-type": "application/wasm" } }),
      response,
    );
  }
  if (path !== "/" && !request.headers.accept?.includes("text/html"))
    return app.asset(request, response);
  const script = `<script id="${SETTINGS_ELEMENT_ID}" type="application/json">${JSON.stringify(settings)}</script>`;
  return send(
    textReply("text/html", (await app.page()).replace("<head>", `<head>${script}`)),
    response,
  );
}

/** Serves the app and the hosts it calls from one loopback origin. */
export async function startPreviewServer(
  options: PreviewOptions,
  port: number = 0,
): Promise<PreviewServer> {
  const backups = backupShelf();
  const server = createServer((request, response) => {
    const [, backupId] = request.url?.startsWith(BACKUPS_PATH)
      ? request.url.split(`${BACKUPS_PATH}/`)
      : [];
    const answered =
      backupId === undefined
        ? answer(options, request, response)
        : backups(backupId, request).then((reply) => send(reply, response));
    // A host that cannot be reached looks to the app as it would on a phone: a dropped connection.
    answered.catch(() => response.destroy());
  });
  server.on("upgrade", (request, socket, head) =>
    options.app?.upgrade ? options.app.upgrade(request, socket, head) : socket.destroy(),
  );
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    origin: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
