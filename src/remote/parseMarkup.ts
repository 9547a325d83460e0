import { type Handler, Parser } from "htmlparser2";

const CHUNK_LENGTH = 8192;
const TURN_MS = 7;

/** Feeds markup to a handler in chunks, giving the thread back often enough for the screen to stay live. */
export async function parseMarkup(
  markup: string,
  dialect: "html" | "xml",
  handler: Partial<Handler>,
): Promise<void> {
  const parser = new Parser(handler, { xmlMode: dialect === "xml" });
  let turnStart = performance.now();
  for (let offset = 0; offset < markup.length; offset += CHUNK_LENGTH) {
    parser.write(markup.slice(offset, offset + CHUNK_LENGTH));
    if (performance.now() - turnStart > TURN_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      turnStart = performance.now();
    }
  }
  parser.end();
}
