import { parseMarkup } from "./parseMarkup";

/** The text of each element by tag name, at any depth. A `term` attribute counts as its element's text. */
export type XmlRecord = Map<string, string[]>;

/** Flattens an Atom or RSS feed into its own fields and its records. Null when the root element never closes. */
export async function readXmlRecords(
  xml: string,
  rootTag: string,
  recordTag: string,
): Promise<{ head: XmlRecord; records: XmlRecord[] } | null> {
  const head: XmlRecord = new Map();
  const records: XmlRecord[] = [];
  let current = head;
  let text = "";
  let whole = false;

  await parseMarkup(
    xml,
    { xmlMode: true },
    {
      onopentag(name, attributes) {
        if (name === recordTag) records.push((current = new Map()));
        text = attributes.term ?? "";
      },
      ontext(chunk) {
        text += chunk;
      },
      onclosetag(name, implied) {
        if (name === rootTag) whole = !implied;
        else if (name === recordTag) current = head;
        else if (current.has(name)) current.get(name)?.push(text);
        else current.set(name, [text]);
      },
    },
  );
  return whole ? { head, records } : null;
}

export function firstText(record: XmlRecord, tag: string): string {
  return record.get(tag)?.[0] ?? "";
}
