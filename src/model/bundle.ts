import { Failure } from "./failure";
import { collapseSpaces } from "./wording";

const NAME_LIMIT = 60;

export type BundleFields = { name: string; colour: string; project: string | null };
export type Bundle = BundleFields & { id: string; paperCount: number };

/** Two names are the same when their keys are. Going through upper case also pairs ß with ss and ς with σ. */
export function nameKey(name: string): string {
  return collapseSpaces(name)
    .normalize("NFKC")
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize("NFC");
}

/** Tidies a typed name. A Failure's kind is the field that it belongs beside. */
export function tidyName(typed: string, field: "name" | "project"): string {
  const name = collapseSpaces(typed).normalize("NFC");
  const { length } = Array.from(name);
  if (length > NAME_LIMIT)
    throw new Failure(
      field,
      `A ${field} can have ${NAME_LIMIT} characters, and this has ${length}.`,
    );
  if (length === 0 && field === "name") throw new Failure(field, "Give the bundle a name.");
  return name;
}
