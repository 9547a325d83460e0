import {
  PDFDocument,
  type PDFFont,
  PDFHexString,
  PDFName,
  type PDFPage,
  StandardFonts,
} from "@cantoo/pdf-lib";

import { diceFor } from "./dice";
import type { SamplePaper } from "./papers";
import { SAMPLE_SECTIONS, sampleParagraph } from "./prose";

const MARGIN = 80;

type Fonts = Record<"roman" | "italic" | "bold" | "symbol", PDFFont>;
/** Text, its font, and how far it is raised. */
type Piece = [string, keyof Fonts, number?];

const EQUATIONS: Piece[][] = [
  [
    ["S", "italic"],
    [" = ∫ ", "symbol"],
    ["d", "italic"],
    ["4", "roman", 5],
    ["x ", "italic"],
    ["(∂", "symbol"],
    ["μ", "symbol", -3],
    ["φ ∂", "symbol"],
    ["μ", "symbol", 5],
    ["φ − λφ", "symbol"],
    ["4", "roman", 5],
    [")", "roman"],
  ],
  [
    ["R", "italic"],
    ["μν", "symbol", -3],
    [" − ", "symbol"],
    ["½ ", "roman"],
    ["R g", "italic"],
    ["μν", "symbol", -3],
    [" = 8π", "symbol"],
    ["G T", "italic"],
    ["μν", "symbol", -3],
  ],
  [
    ["Z", "italic"],
    ["(β) = ∑", "symbol"],
    ["n", "italic", -4],
    [" e", "italic"],
    ["−β", "symbol", 5],
    ["E(n)", "italic", 5],
  ],
];

const withoutTex = (text: string): string => text.replace(/\\(mathcal|bar|frac)|[\\${}^_]/g, "");

function drawEquation(page: PDFPage, fonts: Fonts, pieces: Piece[], y: number): void {
  let x = 220;
  for (const [text, name, rise = 0] of pieces) {
    const size = rise ? 8 : 12;
    page.drawText(text, { x, y: y + rise, size, font: fonts[name] });
    x += fonts[name].widthOfTextAtSize(text, size);
  }
}

/** One bookmark for each page. */
function addOutline(pdf: PDFDocument, titles: string[]): void {
  const { context } = pdf;
  const root = context.nextRef();
  const items = titles.map((title) => ({ title, ref: context.nextRef() }));
  items.forEach(({ title, ref }, place) => {
    const Dest = [pdf.getPage(place).ref, "Fit"];
    context.assign(
      ref,
      context.obj({
        Title: PDFHexString.fromText(title),
        Parent: root,
        Dest,
        Next: items[place + 1]?.ref,
      }),
    );
  });
  context.assign(
    root,
    context.obj({ Type: "Outlines", First: items[0]?.ref, Last: items.at(-1)?.ref }),
  );
  pdf.catalog.set(PDFName.of("Outlines"), root);
}

/** Ten typeset pages. Version 2 has one more, put in as page 3. */
export async function samplePdf(paper: SamplePaper): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const fonts: Fonts = {
    roman: pdf.embedStandardFont(StandardFonts.TimesRoman),
    italic: pdf.embedStandardFont(StandardFonts.TimesRomanItalic),
    bold: pdf.embedStandardFont(StandardFonts.TimesRomanBold),
    symbol: pdf.embedStandardFont(StandardFonts.Symbol),
  };
  const sections =
    paper.version > 1 ? SAMPLE_SECTIONS.toSpliced(2, 0, "Note added") : SAMPLE_SECTIONS;
  for (const [index, section] of sections.entries()) {
    const dice = diceFor(paper.arxivId + section);
    const page = pdf.addPage([595, 842]);
    const block = {
      x: MARGIN,
      maxWidth: 595 - 2 * MARGIN,
      lineHeight: 15,
      size: 11,
      font: fonts.roman,
    };
    page.drawText(index === 0 ? withoutTex(paper.title) : `${index + 1}  ${section}`, {
      ...block,
      y: 760,
      size: 14,
      font: fonts.bold,
    });
    for (let step = 0; step < 5; step++) {
      const y = 720 - step * 128;
      page.drawText(withoutTex(sampleParagraph(dice)), {
        ...block,
        y,
      });
      drawEquation(page, fonts, dice.pick(EQUATIONS), y - 98);
      page.drawText(`(${index + 1}.${step + 1})`, { ...block, x: 490, y: y - 98 });
    }
    page.drawText(`Sample paper, page ${index + 1}`, { ...block, x: 255, y: 44, size: 9 });
  }
  addOutline(pdf, sections);
  return pdf.save();
}
