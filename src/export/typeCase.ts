import type { PDFDocument, PDFFont } from "@cantoo/pdf-lib";
import * as fontkit from "fontkit";

import { EXPORT_FONTS, type ExportFont, type Services } from "../services/services";

/** A character as one of the PDF's fonts draws it. `width` is in ems. */
type Sort = { font: PDFFont; hex: string; width: number };

export type TypeCase = {
  /** Finds a font for each of the text's characters. */
  stock(text: string): Promise<void>;
  sorts: Map<string, Sort>;
};

/** Chooses a font character by character. A font is read only when needed, and embedded only when used. */
export function createTypeCase(pdf: PDFDocument, readFont: Services["readFont"]): TypeCase {
  const faces = new Map<
    ExportFont,
    { bytes: Uint8Array; glyphs: fontkit.Font; embedded?: PDFFont }
  >();
  const sorts = new Map<string, Sort>();
  pdf.registerFontkit(fontkit as unknown as Parameters<PDFDocument["registerFontkit"]>[0]);

  async function cast(text: string): Promise<Sort> {
    const codePoint = text.codePointAt(0) ?? 0;
    for (const name of EXPORT_FONTS) {
      const bytes = faces.get(name)?.bytes ?? (await readFont(name));
      const face = faces.get(name) ?? {
        bytes,
        glyphs: fontkit.create(bytes as Buffer) as fontkit.Font,
      };
      faces.set(name, face);
      if (!face.glyphs.hasGlyphForCodePoint(codePoint)) continue;
      const font = (face.embedded ??= await pdf.embedFont(bytes, { subset: true }));
      return {
        font,
        hex: font.encodeText(text).asString(),
        width: font.widthOfTextAtSize(text, 1),
      };
    }
    return cast(`[U+${codePoint.toString(16).toUpperCase().padStart(4, "0")}]`);
  }

  return {
    sorts,
    async stock(text) {
      for (const character of new Set(text))
        if (!sorts.has(character)) sorts.set(character, await cast(character));
    },
  };
}
