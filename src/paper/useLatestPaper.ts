import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { findPaper } from "../db/repositories/papers";
import { useOnline } from "../hooks/useOnline";
import { useRuntime } from "../hooks/useRuntime";
import { useStored } from "../hooks/useStored";
import type { Paper } from "../model/paper";
import { completePaper } from "./completePaper";

/** The stored paper at once, null if there is none yet, and the request that completes it. */
export function useLatestPaper(arxivId: string): {
  paper: Paper | null | undefined;
  completion: UseQueryResult;
} {
  const runtime = useRuntime();
  const online = useOnline();
  const paper = useStored({
    key: ["paper", arxivId],
    tables: ["papers"],
    read: (sql) => findPaper(sql, arxivId),
  });
  const completion = useQuery({
    queryKey: ["paper-completion", arxivId, online],
    queryFn: ({ signal }) =>
      completePaper(runtime, arxivId, { urgency: "tapped", signal }).then(() => true),
  });
  return { paper, completion };
}
