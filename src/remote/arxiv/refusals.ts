import { Failure } from "../../model/failure";

const REFUSALS: [heading: RegExp, kind: string, message: string][] = [
  [
    /has been withdrawn/,
    "withdrawn",
    "Its authors withdrew this version, so arXiv has no file for it.",
  ],
  [/No HTML for/, "no-html", "arXiv has not made an HTML version of this paper."],
  [/No document for/, "unknown-paper", "arXiv has no such paper or version."],
  [
    /(file|pdf) unavailable/i,
    "unavailable",
    "arXiv has no file for this version at the moment. A new paper can take a few hours.",
  ],
  [
    /arXiv reCAPTCHA/,
    "captcha",
    "arXiv asked for a captcha in place of the paper. Try again later.",
  ],
];

/** Why arXiv sent this page in place of a paper's PDF or HTML, when its heading says. */
export function refusalIn(html: string): Failure | null {
  const headings = html.match(/<(?:h1|title)[^<>]*>[^<]*/g)?.join(" ") ?? "";
  const [, kind, message] = REFUSALS.find(([heading]) => heading.test(headings)) ?? [];
  return kind && message ? new Failure(kind, message) : null;
}
