import { type Handler, Parser, type ParserOptions } from "htmlparser2";

import { breathe } from "../model/breathe";

const CHUNK_LENGTH = 8192;

/** Feeds markup to a handler in chunks, so that the screen stays live. */
export async function parseMarkup(
  markup: string,
  options: ParserOptions,
  handler: Partial<Handler>,
): Promise<void> {
  const parser = new Parser(handler, options);
  for (let offset = 0; offset < markup.length; offset += CHUNK_LENGTH) {
    parser.write(markup.slice(offset, offset + CHUNK_LENGTH));
    await breathe();
  }
  parser.end();
}
