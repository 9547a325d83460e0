import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useRuntime } from "../hooks/useRuntime";
import type { Day } from "../model/day";
import { writeSetting } from "../storage/setting";
import type { FeedCalendar } from "./feedCalendar";
import { BOOKMARK, type Bookmark } from "./feedSettings";
import { openingPlace, type Place } from "./openingPlace";

type Placing = {
  /** `visit` changes whenever the list should start afresh. */
  place: Place & { visit: number };
  openDay(day: Day): void;
  remember(day: Day, itemKey: string): void;
};

export function usePlace(calendar: FeedCalendar, savedBookmark: Bookmark | null): Placing {
  const { keyValues, clock } = useRuntime();
  const bookmark = useRef(savedBookmark);
  const [place, setPlace] = useState(() => ({
    ...openingPlace(savedBookmark, calendar, clock.now()),
    visit: 0,
  }));
  const openDay = (day: Day): void => setPlace(({ visit }) => ({ day, visit: visit + 1 }));

  const followNewestDay = useEffectEvent(() => {
    const opening = openingPlace(bookmark.current, calendar, clock.now());
    if (!opening.itemKey && opening.day !== place.day) openDay(opening.day);
  });
  useEffect(() => followNewestDay(), [calendar.newestDay]);

  function remember(day: Day, itemKey: string): void {
    if (bookmark.current?.itemKey === itemKey) return;
    bookmark.current = { day, itemKey, newestDay: calendar.newestDay, at: clock.now() };
    // Losing a scroll position is not worth interrupting the reader for.
    writeSetting(keyValues, BOOKMARK, bookmark.current).catch(() => {});
  }

  return { place, openDay, remember };
}
