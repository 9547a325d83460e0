import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import {
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { View } from "react-native";

import { Banner } from "../components/Banner";
import { surfaces } from "../components/surfaces";
import { listMarksOnDays, MARK_TABLES } from "../db/repositories/paperMarks";
import { markDaysRead } from "../db/repositories/readDays";
import { useRuntime } from "../hooks/useRuntime";
import { useStored } from "../hooks/useStored";
import { dayBefore } from "../model/announcements";
import type { Day } from "../model/day";
import { toggled } from "../model/lists";
import { catchupUrl, newListingUrl } from "../remote/arxiv/listings";
import type { FeedCalendar } from "./feedCalendar";
import { DayHeading, FeedFoot, SubjectHeading } from "./FeedHeadings";
import { dayItems, type FeedItem, type FeedView } from "./feedItems";
import { FeedRow } from "./FeedRow";
import { GapBanner } from "./GapBanner";
import type { Place } from "./openingPlace";
import { useFeedDays } from "./useFeedDays";

export type FeedListHandle = { jumpTo(day: Day, subject: string): void };

type Props = {
  ref: Ref<FeedListHandle>;
  calendar: FeedCalendar;
  place: Place;
  view: FeedView;
  onTopItem(item: FeedItem): void;
  onOpenDay(day: Day): void;
  onRefresh(): void;
};

const VIEWABILITY = { minimumViewTime: 100, itemVisiblePercentThreshold: 20 };

export function FeedList({
  ref,
  calendar,
  place,
  view,
  onTopItem,
  onOpenDay,
  onRefresh,
}: Props): ReactElement | null {
  const { db, toasts } = useRuntime();
  const list = useRef<FlashListRef<FeedItem>>(null);
  const [days, setDays] = useState([place.day]);
  const [top, setTop] = useState({ day: place.day, key: place.itemKey });
  const [expanded, setExpanded] = useState<string[]>([]);
  const { stored, gapOf, retry } = useFeedDays(calendar, days);
  const marks = useStored({
    key: ["feed-marks", days],
    tables: [...MARK_TABLES, "listings"],
    read: (sql) => listMarksOnDays(sql, days),
    keepPrevious: true,
  });

  const filtering = view.query.trim() !== "";
  const onlyDay = filtering ? top.day : null;
  const items = stored
    .filter(({ day }) => day === (onlyDay ?? day))
    .flatMap(({ day, listings }, order): FeedItem[] => [
      ...(order > 0 ? [{ type: "day", key: day, day } as const] : []),
      ...dayItems(day, listings, view),
    ]);

  const lastDay = days.at(-1) ?? place.day;
  const earlierDay = dayBefore(lastDay, calendar.storedDays, calendar.oldestCatchup);
  const showEarlierDay = (): void => void (earlierDay && setDays([...days, earlierDay]));
  const isWhole = (wanted: Day): boolean =>
    stored.some(({ day, listings }) => day === wanted && listings.length === view.subjects.length);

  const nowRead = calendar.unreadDays.includes(top.day) && isWhole(top.day) ? top.day : null;
  useEffect(() => {
    if (nowRead) markDaysRead(db, [nowRead]).catch(toasts.showError);
  }, [db, toasts, nowRead]);

  useScrollToTop(list);
  useImperativeHandle(ref, () => ({
    jumpTo: (day, subject) =>
      void list.current?.scrollToIndex({
        animated: false,
        index: items.findIndex((item) => item.day === day && item.subject === subject),
      }),
  }));

  function draw(item: FeedItem): ReactElement {
    const { day, subject = "" } = item;
    switch (item.type) {
      case "day":
        return <DayHeading day={day} />;
      case "heading":
        return <SubjectHeading counts={item.counts} caveats={item.caveats} />;
      case "remark":
        return <Banner icon="inbox" text={item.text} />;
      case "gap": {
        const pageUrl =
          day < calendar.newestDay ? catchupUrl(subject, day) : newListingUrl(subject);
        return (
          <GapBanner
            gap={gapOf(subject, day)}
            pageUrl={pageUrl}
            onRetry={() => retry(subject, day)}
            onOpenDay={onOpenDay}
          />
        );
      }
      case "entry":
        return (
          <View style={surfaces.cardSlice(item.first, item.last)}>
            <FeedRow
              entry={item.entry}
              marks={marks?.[item.entry.paper.arxivId]}
              expanded={expanded.includes(item.key)}
              onToggle={() => setExpanded(toggled(expanded, item.key))}
            />
          </View>
        );
    }
  }

  if (items.length === 0) return null;
  const topIndex = filtering ? 0 : items.findIndex(({ key }) => key === top.key);
  return (
    <FlashList
      ref={list}
      // A filter starts at its first match, and clearing it returns to the row that was on top.
      key={filtering ? view.query : ""}
      initialScrollIndex={topIndex > 0 ? topIndex : undefined}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <View style={surfaces.column}>{draw(item)}</View>}
      ListFooterComponent={
        <FeedFoot earlierDay={filtering ? null : earlierDay} onShowEarlier={showEarlierDay} />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={false}
      onRefresh={onRefresh}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems: [first] }) => {
        if (!first?.item) return;
        if (!filtering) setTop(first.item);
        onTopItem(first.item);
      }}
      onEndReachedThreshold={0.05}
      // A short day is at its end without any scrolling, and must not pull in the days before it.
      onEndReached={() =>
        !filtering &&
        isWhole(lastDay) &&
        (list.current?.getAbsoluteLastScrollOffset() ?? 0) > 0 &&
        showEarlierDay()
      }
    />
  );
}
