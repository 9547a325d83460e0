import { Failure } from "../../model/failure";
import { collapseSpaces } from "../../model/wording";

export const BAI = /^[\p{L}'-]+(?:\.[\p{L}'-]+)*\.\d+$/u;

type AuthorQuery = { recid: string } | { q: string };

const byIdentifier = (value: string): AuthorQuery => ({ q: `ids.value:"${value}"` });

/** Identifiers are case-sensitive, so a BAI typed in one case is given the usual capitals. */
function withUsualCase(bai: string): string {
  const inOneCase = bai === bai.toLowerCase() || bai === bai.toUpperCase();
  return inOneCase
    ? bai.toLowerCase().replace(/(?:^|[.'-])./g, (start) => start.toUpperCase())
    : bai;
}

/** What to ask INSPIRE for a typed name, record id, BAI, INSPIRE ID, ORCID or profile link. */
export function authorQuery(typed: string): AuthorQuery {
  const text = collapseSpaces(typed.normalize("NFKC").replace(/[‐-―−]/g, "-"));
  const orcid = /\b(\d{4})[- ]?(\d{4})[- ]?(\d{4})[- ]?(\d{3}[\dx])\b/i.exec(text);
  if (orcid) return byIdentifier(orcid.slice(1).join("-").toUpperCase());

  const linked =
    /inspirehep\.net\/(?:api\/)?(?:authors|author\/profile|author|record)\/([^\s/?#]+)/i.exec(
      text,
    )?.[1];
  if (!linked && /:\/\/|inspirehep\.net/i.test(text))
    throw new Failure("query", "This link is not an INSPIRE author profile or an ORCID.");
  const identifier = linked ?? text;
  if (/^\d+$/.test(identifier)) return { recid: identifier };
  if (/^inspire-\d+$/i.test(identifier)) return byIdentifier(identifier.toUpperCase());
  if (BAI.test(identifier)) return byIdentifier(withUsualCase(identifier));

  // INSPIRE would read these signs, and operators in capitals, as query syntax.
  const name = collapseSpaces(
    identifier.replace(/[:"“”()[\]{}/\\^~*?!<>=&|+]|(?:^|\s)-+/g, " "),
  ).replace(/\b(?:AND|OR|NOT)\b/g, (word) => word.toLowerCase());
  if (!/\p{L}/u.test(name)) throw new Failure("query", "Type a name or an identifier.");
  return { q: name };
}
