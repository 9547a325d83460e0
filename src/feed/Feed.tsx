import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Screen } from "../components/Screen";
import { surfaces } from "../components/surfaces";
import { useRuntime } from "../hooks/useRuntime";
import type { Day } from "../model/day";
import type { EntryKind } from "../model/listing";
import { space } from "../styles/tokens";
import { DaySelector } from "./DaySelector";
import type { FeedCalendar } from "./feedCalendar";
import { FeedFilters } from "./FeedFilters";
import type { FeedItem } from "./feedItems";
import { FeedList, type FeedListHandle } from "./FeedList";
import { feedRefresh } from "./feedRefresh";
import type { Bookmark } from "./feedSettings";
import { FeedStatus } from "./FeedStatus";
import { useDueRefresh } from "./useDueRefresh";
import { usePlace } from "./usePlace";

type Props = {
  calendar: FeedCalendar;
  bookmark: Bookmark | null;
  hiddenKinds: EntryKind[];
  onHiddenKindsChange(kinds: EntryKind[]): void;
};
type Section = { visit: number; day: Day; subject?: string };

export function Feed({
  calendar,
  bookmark,
  hiddenKinds,
  onHiddenKindsChange,
}: Props): ReactElement {
  const runtime = useRuntime();
  const list = useRef<FeedListHandle>(null);
  const { place, openDay, remember } = usePlace(calendar, bookmark);
  const [query, setQuery] = useState("");
  const [scrolledTo, setScrolledTo] = useState<Section | null>(null);
  const section: Section = scrolledTo?.visit === place.visit ? scrolledTo : place;
  const view = { subjects: calendar.subjects, hiddenKinds, query };
  const refresh = (): void => void feedRefresh(runtime).refresh(calendar.subjects);
  useDueRefresh(calendar);

  function follow({ day, subject, key }: FeedItem): void {
    if (day !== section.day || subject !== section.subject)
      setScrolledTo({ visit: place.visit, day, subject });
    if (query === "") remember(day, key);
  }

  return (
    <Screen>
      <View style={[surfaces.column, styles.header]}>
        <DaySelector calendar={calendar} day={section.day} onChoose={openDay} />
        <FeedFilters
          view={view}
          subject={section.subject ?? calendar.subjects[0]}
          onJump={(subject) => list.current?.jumpTo(section.day, subject)}
          onQueryChange={setQuery}
          onHiddenKindsChange={onHiddenKindsChange}
          onRefresh={refresh}
        />
        <FeedStatus calendar={calendar} shownDay={place.day} onOpenDay={openDay} />
      </View>
      <FeedList
        ref={list}
        key={place.visit}
        calendar={calendar}
        place={place}
        view={view}
        onTopItem={follow}
        onOpenDay={openDay}
        onRefresh={refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingTop: space.md },
});
