import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useOnline } from "../hooks/useOnline";
import { useRuntime } from "../hooks/useRuntime";
import { useStoredPaper } from "../hooks/useStoredPaper";
import type { Paper } from "../model/paper";
import { completePaper } from "./completePaper";

/** The stored paper at once, null if there is none yet, and the request that completes it. */
export function useLatestPaper(arxivId: string): {
  paper: Paper | null | undefined;
  completion: UseQueryResult;
} {
  const runtime = useRuntime();
  const online = useOnline();
  const paper = useStoredPaper(arxivId);
  const completion = useQuery({
    queryKey: ["paper-completion", arxivId, online],
    queryFn: ({ signal }) =>
      completePaper(runtime, arxivId, { urgency: "tapped", signal }).then(() => true),
  });
  return { paper, completion };
}
