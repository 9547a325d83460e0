import { findPaper } from "../db/repositories/papers";
import type { Paper } from "../model/paper";
import { useStored } from "./useStored";

export function useStoredPaper(arxivId: string): Paper | null | undefined {
  return useStored({
    key: ["paper", arxivId],
    tables: ["papers"],
    read: (sql) => findPaper(sql, arxivId),
  });
}
