import type { PDFFont } from "@cantoo/pdf-lib";

import { plainText, type Run } from "../tex/runs";
import { noteToRuns, texToRuns } from "../tex/texToRuns";
import type { TypeCase } from "./typeCase";

const LINE_HEIGHT = 1.45;
const SCRIPT_SCALE = 0.72;
/** Past this many, a note's line breaks are shown as ¶, or its page would be taller than PDF readers allow. */
const LINE_BREAK_LIMIT = 200;

export type Paragraph = { source: string; isNote?: boolean; size: number; grey: number };

/** Glyphs of one font and size. `y` is the baseline, down from the block's top. */
export type TextPiece = {
  font: PDFFont;
  hex: string;
  size: number;
  grey: number;
  x: number;
  y: number;
};

type Letter = { character: string; size: number; rise: number };

function lettersOf(runs: Run[], size: number, rise: number): Letter[] {
  return runs.flatMap((run) =>
    "text" in run
      ? Array.from(run.text, (character) => ({ character, size, rise }))
      : [
          ...lettersOf(run.below, size * SCRIPT_SCALE, rise - 0.2 * size),
          ...lettersOf(run.above, size * SCRIPT_SCALE, rise + 0.4 * size),
        ],
  );
}

/** Breaks at the last space that fits, or inside a word that has none. */
function breakLines(
  letters: Letter[],
  widthOf: (letter: Letter) => number,
  measure: number,
): Letter[][] {
  const lines: Letter[][] = [];
  let [start, wordStart, lineWidth, wordWidth] = [0, 0, 0, 0];
  letters.forEach((letter, place) => {
    const width = widthOf(letter);
    const forced = letters[place - 1]?.character === "\n";
    if (forced || (lineWidth + width > measure && letter.character !== " ")) {
      const carriesWord = !forced && wordStart > start && wordWidth + width <= measure;
      const end = carriesWord ? wordStart : place;
      lines.push(letters.slice(start, end));
      start = wordStart = end;
      lineWidth = wordWidth = carriesWord ? wordWidth : 0;
    }
    lineWidth += width;
    wordWidth += width;
    if (letter.character === " ") [wordStart, wordWidth] = [place + 1, 0];
  });
  return [...lines, letters.slice(start)];
}

function withPlainBreaks(source: string): string {
  const lines = source.replaceAll("\t", " ").split(/\r\n?|\n/);
  return lines.join(lines.length > LINE_BREAK_LIMIT ? " ¶ " : "\n");
}

/** Sets paragraphs to a measure, with their TeX as maths. No character is left out, however long they are. */
export async function setTextBlock(
  { stock, sorts }: TypeCase,
  paragraphs: Paragraph[],
  measure: number,
): Promise<{ pieces: TextPiece[]; height: number }> {
  const pieces: TextPiece[] = [];
  const widthOf = ({ character, size }: Letter): number =>
    (sorts.get(character)?.width ?? 0) * size;
  let height = 0;

  for (const { source, isNote, size, grey } of paragraphs) {
    const runs = (isNote ? noteToRuns : texToRuns)(withPlainBreaks(source));
    await stock(plainText(runs).replaceAll("\n", ""));
    for (const line of breakLines(lettersOf(runs, size, 0), widthOf, measure)) {
      height += size * LINE_HEIGHT;
      let x = 0;
      for (const letter of line) {
        const sort = sorts.get(letter.character);
        const last = pieces.at(-1);
        const y = height - letter.rise;
        if (sort && last?.font === sort.font && last.y === y && last.size === letter.size)
          last.hex += sort.hex;
        else if (sort)
          pieces.push({ font: sort.font, hex: sort.hex, size: letter.size, grey, x, y });
        x += widthOf(letter);
      }
    }
    height += size / 2;
  }
  return { pieces, height };
}
