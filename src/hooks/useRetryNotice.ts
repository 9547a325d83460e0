import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useRuntime } from "./useRuntime";

/** A line that counts down a host's retry wait, or null when there is none. */
export function useRetryNotice(host: string): string | null {
  const { remote, clock } = useRuntime();
  const wait = useStore(remote.retryWaits, (waits) => waits[host]);
  const secondsLeft = (): number =>
    Math.max(1, Math.ceil(((wait?.until ?? 0) - clock.now()) / 1000));
  const { data: seconds } = useQuery({
    queryKey: ["retry-wait", wait],
    queryFn: secondsLeft,
    initialData: secondsLeft,
    enabled: Boolean(wait),
    refetchInterval: 1000,
    gcTime: 0,
  });
  return wait ? `${wait.provider} is busy. Retrying in ${seconds} s` : null;
}
