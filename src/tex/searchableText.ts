import { foldForSearch } from "../model/searchText";
import { compilableTex } from "./compilableTex";
import { THIN_SPACE } from "./runs";
import { texToPlainText } from "./texToRuns";

function spellings(text: string): string {
  return /[\\$α-ωΑ-Ω]/.test(text)
    ? `${texToPlainText(text).replaceAll(THIN_SPACE, "")} ${compilableTex(text)}`
    : text;
}

/** Texts folded for search, both as they read and as they are typed: "AdS3" finds AdS$_3$, and "gamma" finds γ. */
export function searchableText(...texts: string[]): string {
  return foldForSearch(texts.map(spellings).join(" "));
}
