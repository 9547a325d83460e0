import { abstractPageUrl, versionedId } from "../../../src/model/arxivId";
import { texToPlainText } from "../../../src/tex/texToRuns";
import { diceFor } from "../../samples/dice";
import type { SamplePaper } from "../../samples/papers";
import { SAMPLE_SECTIONS, sampleParagraph } from "../../samples/prose";
import { element, textReply } from "../hostReply";
import { errorPage, paperFile } from "./paperPages";

const EQUATION =
  '<math display="block"><mi>S</mi><mo>=</mo><mfrac><mi>A</mi><mrow><mn>4</mn><msub><mi>G</mi><mi>N</mi></msub></mrow></mfrac></math>';

function article(paper: SamplePaper): string {
  const dice = diceFor(paper.arxivId);
  const sections = SAMPLE_SECTIONS.map(
    (name, place) =>
      `<h2 id="S${place + 1}">${name}</h2>${element("p", sampleParagraph(dice))}${EQUATION}`,
  );
  return `<!DOCTYPE html><html lang="en"><head><meta name="viewport" content="width=device-width"><title>Sample paper</title>
    <style>body { font: 17px/1.5 serif; max-width: 40em; margin: auto; padding: 1em } h1 { font-size: 1.5em; line-height: 1.2 }</style></head>
    <body>${element("h1", texToPlainText(paper.title))}${element("p", paper.authors.join(", "))}${element("p", texToPlainText(paper.abstract))}
    <p><a href="#S9">Discussion</a> · <a href="${abstractPageUrl(paper)}">Abstract page</a> · <a href="https://example.org/code">Code</a></p>
    ${sections.join("")}<p>Sample paper.</p></body></html>`;
}

export const arxivHtml = paperFile((paper) =>
  paper.hasHtml
    ? textReply("text/html", article(paper))
    : errorPage(`No HTML for '${versionedId(paper)}'`),
);
