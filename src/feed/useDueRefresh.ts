import { useForeground } from "../hooks/useForeground";
import { useOnline } from "../hooks/useOnline";
import { useRuntime } from "../hooks/useRuntime";
import { isRefreshDue } from "../model/announcements";
import type { FeedCalendar } from "./feedCalendar";
import { feedRefresh } from "./feedRefresh";

/** Checks the subjects with an announcement due: on foreground, on reconnecting, and when one is followed. */
export function useDueRefresh({ subjects, newestHeads }: FeedCalendar): void {
  const runtime = useRuntime();
  const online = useOnline();

  function refreshDue(): void {
    const isDue = (subject: string): boolean =>
      isRefreshDue(
        newestHeads.find((head) => head.subject === subject),
        runtime.clock.now(),
      );
    void feedRefresh(runtime).refresh(subjects.filter(isDue));
  }

  useForeground(refreshDue, [online, ...subjects].join());
}
