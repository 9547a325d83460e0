import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../components/Button";
import { FootSpace } from "../components/Screen";
import { Text } from "../components/Text";
import { type Day, formatDay } from "../model/day";
import { space } from "../styles/tokens";

export function DayHeading({ day }: { day: Day }): ReactElement {
  return (
    <Text role="heading" variant="title" style={styles.day}>
      {formatDay(day, "EEEE d MMM yyyy")}
    </Text>
  );
}

export function SubjectHeading({
  counts,
  caveats,
}: {
  counts: string;
  caveats: string;
}): ReactElement {
  return (
    <View style={styles.subject}>
      <Text role="heading" variant="fact" tone="second">
        {counts}
      </Text>
      {caveats !== "" && (
        <Text variant="caption" tone="muted">
          {caveats}
        </Text>
      )}
    </View>
  );
}

export function FeedFoot({
  earlierDay,
  onShowEarlier,
}: {
  earlierDay: Day | null;
  onShowEarlier(): void;
}): ReactElement {
  return (
    <View style={styles.foot}>
      {earlierDay && (
        <Button
          icon="arrow-down"
          label={`Continue to ${formatDay(earlierDay, "EEEE d MMM")}`}
          onPress={onShowEarlier}
        />
      )}
      <FootSpace />
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: space.xs, paddingTop: 36 },
  subject: { gap: 2, paddingHorizontal: space.xs, paddingTop: space.md, paddingBottom: 6 },
  foot: { alignItems: "center", paddingTop: space.xl },
});
