import { listFollowedSubjects } from "../db/repositories/subjects";
import { useStored } from "../hooks/useStored";

export function useFollowedCodes(): string[] | undefined {
  return useStored({
    key: ["followed-subjects"],
    tables: ["followed_subjects"],
    read: listFollowedSubjects,
  })?.map(({ code }) => code);
}
