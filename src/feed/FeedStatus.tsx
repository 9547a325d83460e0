import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "../components/Banner";
import { useOnline } from "../hooks/useOnline";
import { useRetryNotice } from "../hooks/useRetryNotice";
import { useRuntime } from "../hooks/useRuntime";
import { type Day, formatDay, formatInstant } from "../model/day";
import { isFailure, messageOf } from "../model/failure";
import type { FeedCalendar } from "./feedCalendar";
import { feedRefresh } from "./feedRefresh";

type Props = { calendar: FeedCalendar; shownDay: Day; onOpenDay(day: Day): void };

/** The one line above the list that matters most now, if any. */
export function FeedStatus({
  calendar: { subjects, newestHeads, newestDay, unreadDays },
  shownDay,
  onOpenDay,
}: Props): ReactElement | null {
  const { attempts, refresh } = feedRefresh(useRuntime());
  const bySubject = useStore(attempts);
  const online = useOnline();
  const retryNotice = useRetryNotice("arxiv.org");
  const running = subjects.filter((subject) => bySubject[subject]?.state === "running");
  // A subject with no listing on the newest day reports its failure in its own section.
  const failures = newestHeads.flatMap(({ subject, day }) => {
    const attempt = bySubject[subject];
    return attempt?.state === "failed" && day === newestDay && !isFailure(attempt.error, "offline")
      ? [{ subject, error: attempt.error }]
      : [];
  });

  if (!online) {
    const fetchedAt = Math.max(0, ...newestHeads.map((head) => head.fetchedAt));
    return (
      <Banner
        icon="wifi-off"
        text={
          fetchedAt
            ? `Offline. Cached feed, last fetched ${formatInstant(fetchedAt)}`
            : "Offline. Connect to download your feed."
        }
      />
    );
  }
  if (retryNotice) return <Banner icon="clock" tone="warning" text={retryNotice} />;
  if (running.length > 0)
    return (
      <Banner
        busy
        text={`Checking arXiv… ${subjects.length - running.length + 1} of ${subjects.length}`}
      />
    );
  if (failures[0]) {
    const failed = failures.map(({ subject }) => subject);
    return (
      <Banner
        tone="danger"
        text={`Refreshing ${failed.join(", ")} failed. ${messageOf(failures[0].error)}`}
        action={{ label: "Retry", run: () => refresh(failed) }}
      />
    );
  }
  if (shownDay < newestDay && unreadDays.includes(newestDay)) {
    return (
      <Banner
        icon="sunrise"
        text={`${formatDay(newestDay, "EEEE")}’s listing is out`}
        action={{ label: "Open", run: () => onOpenDay(newestDay) }}
      />
    );
  }
  return null;
}
