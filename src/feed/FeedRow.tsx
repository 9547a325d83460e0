import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { PaperRow } from "../components/PaperRow";
import { surfaces } from "../components/surfaces";
import { Text } from "../components/Text";
import type { EntryKind, FeedEntry } from "../model/listing";
import { routes } from "../model/routes";
import { foldAuthors } from "../model/wording";
import type { Tone } from "../styles/themes";

const BADGES: Record<EntryKind, { label: string; tone: Tone }> = {
  new: { label: "new", tone: "success" },
  cross: { label: "cross-list", tone: "info" },
  replacement: { label: "replacement", tone: "warning" },
};

export function FeedRow({
  subject,
  entry: { index, kind, paper },
}: {
  subject: string;
  entry: FeedEntry;
}): ReactElement {
  return (
    <PaperRow
      testID={`feed-row:${subject}:${index}:${paper.arxivId}`}
      number={index}
      title={paper.title}
      byline={foldAuthors(paper.authors)}
      onPress={() => router.push(routes.paper(paper.arxivId))}
    >
      <View style={styles.facts}>
        <View style={styles.dot(BADGES[kind].tone)} />
        <Text variant="smallFact">{BADGES[kind].label}</Text>
        <Text variant="smallFact" tone="muted" numberOfLines={1} style={surfaces.fill}>
          {paper.categories.join(" ")}
        </Text>
      </View>
    </PaperRow>
  );
}

const styles = StyleSheet.create((theme) => ({
  facts: { flexDirection: "row", alignItems: "center", gap: 6 },
  dot: (tone: Tone) => ({
    width: 7,
    height: 7,
    borderRadius: 4,
    backgroundColor: theme.colors[tone],
  }),
}));
