import type { UseQueryResult } from "@tanstack/react-query";

import { listFollowedSubjects } from "../db/repositories/subjects";
import { useStored } from "../hooks/useStored";

export function useFollowedSubjects(): UseQueryResult<string[]> {
  return useStored({
    key: ["followed-subjects"],
    tables: ["followed_subjects"],
    read: listFollowedSubjects,
  });
}
