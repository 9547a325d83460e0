import { Redirect, router, useIsFocused } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "../components/Button";
import { Notice } from "../components/Notice";
import { Screen } from "../components/Screen";
import { useRuntime } from "../hooks/useRuntime";
import { useSetting } from "../hooks/useSetting";
import { useStored } from "../hooks/useStored";
import { Feed } from "./Feed";
import { CALENDAR_TABLES, readFeedCalendar } from "./feedCalendar";
import { BOOKMARK, HIDDEN_KINDS, ONBOARDED } from "./feedSettings";

export function FeedScreen(): ReactElement {
  const { clock } = useRuntime();
  const focused = useIsFocused();
  const [onboarded] = useSetting(ONBOARDED);
  const [bookmark] = useSetting(BOOKMARK);
  const [hiddenKinds, setHiddenKinds] = useSetting(HIDDEN_KINDS);
  const calendar = useStored({
    key: ["feed-calendar"],
    tables: CALENDAR_TABLES,
    read: (sql) => readFeedCalendar(sql, clock.now()),
  });

  if (!calendar || !hiddenKinds || bookmark === undefined || onboarded === undefined)
    return <Screen />;
  if (calendar.subjects.length > 0)
    return (
      <Feed
        calendar={calendar}
        bookmark={bookmark}
        hiddenKinds={hiddenKinds}
        onHiddenKindsChange={setHiddenKinds}
      />
    );
  if (!onboarded && focused) return <Redirect href="/subjects" />;
  return (
    <Screen>
      <Notice icon="list" title="Pick subjects to fill your feed">
        <Button label="Pick subjects" kind="primary" onPress={() => router.push("/subjects")} />
      </Notice>
    </Screen>
  );
}
