import { type PDFDocument, PDFName, type PDFPage } from "@cantoo/pdf-lib";

import { strokeShape, UNITS_ACROSS } from "../ink/strokeShape";
import { versionedId } from "../model/arxivId";
import type { Clip } from "../model/clip";
import type { InkStroke } from "../model/ink";
import type { Size } from "../model/pageView";
import type { Paper } from "../model/paper";
import { factLine, foldAuthors } from "../model/wording";
import { HIGHLIGHTER } from "../styles/inks";
import { type Paragraph, setTextBlock, type TextPiece } from "./textBlock";
import type { TypeCase } from "./typeCase";

/** A4's width, in points. */
const PAGE_WIDTH = 595;
const MARGIN = 36;
const AUTHORS_SHOWN = 10;

export type ExportedClip = { clip: Clip; paper: Paper; strokes: InkStroke[]; image: Uint8Array };

function paragraphsOf({ clip, paper }: ExportedClip): Paragraph[] {
  const details = factLine(
    `arXiv:${versionedId(clip)}`,
    `version ${clip.version}`,
    `page ${clip.pageNumber}`,
    paper.withdrawn && "Withdrawn",
  );
  return [
    { source: clip.note.trim(), isNote: true, size: 11, grey: 0 },
    { source: paper.title, size: 10, grey: 0.2 },
    { source: foldAuthors(paper.authors, AUTHORS_SHOWN), size: 9, grey: 0.35 },
    { source: details, size: 9, grey: 0.35 },
  ].filter(({ source }) => source !== "");
}

function strokeOperators(stroke: InkStroke, size: Size): string {
  const colour = [1, 3, 5]
    .map((at) => (parseInt(stroke.colour.slice(at, at + 2), 16) / 255 || 0).toFixed(3))
    .join(" ");
  const path = strokeShape(stroke, size)
    .map(([x, y], place) => `${x} ${y} ${place === 0 ? "m" : "l"}`)
    .join(" ");
  if (stroke.tool === "pen") return `${colour} rg ${path} f`;
  return `q /Highlight gs ${colour} RG ${Math.round(stroke.width * UNITS_ACROSS)} w 1 J 1 j ${path} S Q`;
}

function textOperators(
  page: PDFPage,
  { font, hex, size, grey, x, y }: TextPiece,
  top: number,
): string {
  const name = PDFName.of(`Font${font.ref.objectNumber}`);
  page.node.setFontDictionary(name, font.ref);
  return `BT ${grey} g ${name} ${size.toFixed(2)} Tf ${(MARGIN + x).toFixed(2)} ${(top - y).toFixed(2)} Td <${hex}> Tj ET`;
}

/** One page: the clip's own JPEG, its ink as vectors, and under them the text, which sets the page's height. */
export async function addClipPage(
  pdf: PDFDocument,
  typeCase: TypeCase,
  exported: ExportedClip,
): Promise<void> {
  const { clip, strokes, image } = exported;
  const picture = { width: PAGE_WIDTH, height: (PAGE_WIDTH * clip.pageHeight) / clip.pageWidth };
  const { pieces, height } = await setTextBlock(
    typeCase,
    paragraphsOf(exported),
    PAGE_WIDTH - 2 * MARGIN,
  );
  const foot = Math.ceil(height + MARGIN);
  const page = pdf.addPage([PAGE_WIDTH, picture.height + foot]);
  page.node.setXObject(PDFName.of("Clip"), (await pdf.embedJpg(image)).ref);
  page.node.setExtGState(PDFName.of("Highlight"), pdf.context.obj({ CA: HIGHLIGHTER.opacity }));

  // The operators are written as text: pdf-lib's object for each one makes a page of ink several times slower.
  const unit = PAGE_WIDTH / UNITS_ACROSS;
  const content = [
    `q ${picture.width} 0 0 ${picture.height} 0 ${foot} cm /Clip Do Q`,
    `q ${unit} 0 0 ${-unit} 0 ${foot + picture.height} cm`,
    ...strokes.map((stroke) => strokeOperators(stroke, picture)),
    `Q 0.8 G 0.5 w ${MARGIN} ${foot} m ${PAGE_WIDTH - MARGIN} ${foot} l S`,
    ...pieces.map((piece) => textOperators(page, piece, foot - MARGIN / 4)),
  ];
  page.node.addContentStream(
    pdf.context.register(pdf.context.stream(new TextEncoder().encode(content.join("\n")))),
  );
}
