import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

import { collapseSpaces } from "../model/wording";

/** Rejoins what typesetting split: words hyphenated at a line's end, and letters from TeX's separate accents. */
export function rejoinTypesetText(text: string): string {
  return collapseSpaces(
    text
      .replace(/(\p{Ll})-\n(?=\p{Ll})/gu, "$1")
      .replace(/(?: ?[¨´`ˆ˜ˇ˘˙˝¸]| \p{M}) ?(?=\p{Ll})/gu, "")
      .replace(/\p{Cc}/gu, " "),
  );
}

export async function pageText(page: PDFPageProxy): Promise<string> {
  // Read by hand, as older WebKit cannot iterate a stream.
  const reader = page.streamTextContent().getReader();
  let text = "";
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    for (const { str = "", hasEOL } of part.value.items) text += hasEOL ? `${str}\n` : str;
  }
  return rejoinTypesetText(text);
}
