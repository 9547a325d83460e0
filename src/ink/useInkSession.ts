import { useQuery } from "@tanstack/react-query";

import { useRuntime } from "../hooks/useRuntime";
import { type InkSession, openInkSession } from "./inkSession";

export function useInkSession(clipId: string): {
  session: InkSession | undefined;
  failure: Error | null;
} {
  const { db } = useRuntime();
  const { data, error } = useQuery({
    queryKey: ["ink-session", clipId],
    queryFn: () => openInkSession(db, clipId),
    gcTime: 0,
  });
  return { session: data, failure: error };
}
