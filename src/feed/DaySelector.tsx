import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Dot } from "../components/Dot";
import { Icon } from "../components/Icon";
import { IconButton } from "../components/IconButton";
import { ListRow } from "../components/ListRow";
import { Sheet } from "../components/Sheet";
import { surfaces } from "../components/surfaces";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { markDaysRead } from "../db/repositories/readDays";
import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import { daysBackFrom } from "../model/announcements";
import { type Day, formatDay } from "../model/day";
import { countOf, factLine } from "../model/wording";
import { space } from "../styles/tokens";
import type { FeedCalendar } from "./feedCalendar";

type Props = { calendar: FeedCalendar; day: Day; onChoose(day: Day): void };

export function DaySelector({ calendar, day, onChoose }: Props): ReactElement {
  const { db } = useRuntime();
  const [open, setOpen] = useState(false);
  const unread = calendar.unreadDays.filter((other) => other !== day);
  const markAllRead = useAction(() => markDaysRead(db, calendar.unreadDays));
  const weekday = formatDay(day, "EEEE");
  const facts = factLine(
    formatDay(day),
    unread.length > 0 && `${countOf(unread.length, "day")} unread`,
  );

  function choose(chosen: Day): void {
    setOpen(false);
    onChoose(chosen);
  }

  return (
    <View style={surfaces.row}>
      <Tappable
        aria-label={`Choose a day: ${weekday} ${facts}`}
        onPress={() => setOpen(true)}
        style={[surfaces.pill, surfaces.row, styles.pill]}
      >
        <View style={surfaces.fill}>
          <Text variant="strong">{weekday}</Text>
          <Text variant="smallFact" tone="second">
            {facts}
          </Text>
        </View>
        <Icon name="chevron-down" tone="text" />
      </Tappable>
      <IconButton icon="search" label="Search" onPress={() => router.push("/search")} />
      <Sheet
        open={open}
        title="Days"
        onClose={() => setOpen(false)}
        footer={
          unread.length > 0 && (
            <Button label="Mark all as read" icon="check" onPress={markAllRead.run} />
          )
        }
      >
        <DayChoices calendar={calendar} day={day} onChoose={choose} />
      </Sheet>
    </View>
  );
}

function DayChoices({
  calendar: { newestDay, storedDays, oldestCatchup, unreadDays },
  day: shown,
  onChoose,
}: Props): ReactElement {
  return (
    <Card>
      {daysBackFrom(newestDay, storedDays, oldestCatchup).map((day) => (
        <ListRow
          key={day}
          title={formatDay(day, "EEEE d MMM yyyy")}
          detail={factLine(
            unreadDays.includes(day) && "Unread",
            storedDays.includes(day) && "Downloaded",
          )}
          trailing={
            day === shown ? (
              <Icon name="check" tone="text" />
            ) : (
              unreadDays.includes(day) && <Dot tone="info" />
            )
          }
          onPress={() => onChoose(day)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: { flex: 1, paddingLeft: 22, paddingRight: space.lg, paddingVertical: space.sm },
});
