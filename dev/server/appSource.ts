import { readFile } from "node:fs/promises";
import { type IncomingMessage, request as httpRequest, type ServerResponse } from "node:http";
import { connect } from "node:net";
import { join } from "node:path";
import { type Duplex, pipeline } from "node:stream";

import sirv from "sirv";

/** Where the app's page, code and assets come from. */
export type AppSource = {
  page(): Promise<string>;
  asset(request: IncomingMessage, response: ServerResponse): void;
  upgrade?(request: IncomingMessage, socket: Duplex, head: Buffer): void;
};

/** The output of `npm run build:preview`. */
export function exportedApp(): AppSource {
  const folder = join(__dirname, "../dist");
  return {
    page: () => readFile(join(folder, "index.html"), "utf8"),
    asset: sirv(folder, { maxAge: 3600, immutable: true }),
  };
}

/** A running Metro, with its fast refresh. */
export function metroApp(port: number): AppSource {
  const host = "localhost";
  return {
    page: async () =>
      (await fetch(`http://${host}:${port}/`, { headers: { accept: "text/html" } })).text(),
    asset(request, response) {
      const { method, url: path, headers } = request;
      const onward = httpRequest({ host, port, method, path, headers }, (reply) => {
        pipeline(reply, response.writeHead(reply.statusCode ?? 502, reply.headers), () => {});
      });
      request.pipe(onward).on("error", () => response.destroy());
    },
    upgrade({ url, headers }, socket, head) {
      const onward = connect(port, host);
      const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
      onward.write(`GET ${url} HTTP/1.1\r\n${lines.join("")}\r\n`);
      onward.write(head);
      pipeline(socket, onward, socket, () => {});
    },
  };
}
