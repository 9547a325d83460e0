import { type Handler, Parser } from "htmlparser2";

import { breather } from "../model/breathe";

const CHUNK_LENGTH = 8192;

/** Feeds markup to a handler in chunks, so that the screen stays live. */
export async function parseMarkup(
  markup: string,
  dialect: "html" | "xml",
  handler: Partial<Handler>,
): Promise<void> {
  const parser = new Parser(handler, { xmlMode: dialect === "xml" });
  const breathe = breather();
  for (let offset = 0; offset < markup.length; offset += CHUNK_LENGTH) {
    parser.write(markup.slice(offset, offset + CHUNK_LENGTH));
    await breathe();
  }
  parser.end();
}
