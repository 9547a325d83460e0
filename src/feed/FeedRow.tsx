import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Dot } from "../components/Dot";
import { Icon, type IconName } from "../components/Icon";
import { IconButton } from "../components/IconButton";
import { MathText } from "../components/MathText";
import { PaperRow } from "../components/PaperRow";
import { surfaces } from "../components/surfaces";
import { SwipeRow } from "../components/SwipeRow";
import { Text } from "../components/Text";
import type { PaperMark } from "../db/repositories/paperMarks";
import { useRuntime } from "../hooks/useRuntime";
import { SaveButtons } from "../library/SaveButtons";
import { usePaperActions } from "../library/usePaperActions";
import type { MergedEntry } from "../model/feedMerge";
import { type EntryKind, formatListingNumber } from "../model/listing";
import { routes } from "../model/routes";
import { factLine, foldAuthors } from "../model/wording";
import type { Tone } from "../styles/themes";
import { space } from "../styles/tokens";

const BADGES: Record<EntryKind, { label: string; tone: Tone }> = {
  new: { label: "new", tone: "success" },
  cross: { label: "cross-list", tone: "info" },
  replacement: { label: "replacement", tone: "warning" },
};

const MARKS: Record<PaperMark, { name: IconName; label: string }> = {
  opened: { name: "eye", label: "Opened" },
  clipped: { name: "paperclip", label: "Clipped" },
  queued: { name: "bookmark", label: "In Read Next" },
  bundled: { name: "folder", label: "In a bundle" },
};

const GESTURES = [
  { name: "queue", label: "Add to Read Next" },
  { name: "bundle", label: "Add to bundle" },
];

const AUTHORS_WHEN_EXPANDED = 30;

type Props = { entry: MergedEntry; marks?: PaperMark[]; expanded: boolean; onToggle(): void };

export function FeedRow({
  entry: { subject, index, kind, paper, alsoListed },
  marks,
  expanded,
  onToggle,
}: Props): ReactElement {
  const elsewhere =
    alsoListed.length > 0 && `also ${alsoListed.map(formatListingNumber).join(", ")}`;
  const { thump } = useRuntime();
  const { queue, chooseBundles } = usePaperActions(paper.arxivId);

  function hold(): void {
    thump();
    chooseBundles();
  }

  return (
    <>
      <SwipeRow label="Read Next" icon="bookmark" onSwipe={queue}>
        {(swiping) => (
          <>
            <PaperRow
              accessibilityActions={GESTURES}
              onAccessibilityAction={({ nativeEvent }) =>
                nativeEvent.actionName === "queue" ? queue() : chooseBundles()
              }
              onLongPress={swiping ? undefined : hold}
              testID={`feed-row:${subject}:${index}:${paper.arxivId}`}
              number={index}
              title={paper.title}
              byline={foldAuthors(paper.authors, expanded ? AUTHORS_WHEN_EXPANDED : undefined)}
              onPress={() => swiping || router.navigate(routes.paper(paper.arxivId))}
            >
              {paper.comments !== null && (expanded || kind === "replacement") && (
                <MathText
                  variant="label"
                  tone="muted"
                  numberOfLines={expanded ? undefined : 3}
                  source={paper.comments}
                />
              )}
              <View style={styles.facts}>
                <Dot tone={BADGES[kind].tone} size={7} />
                <Text variant="smallFact" tone="muted" style={surfaces.fill}>
                  <Text variant="smallFact">{BADGES[kind].label}</Text>{" "}
                  {factLine(paper.categories.join(" "), elsewhere)}
                </Text>
                {marks?.map((mark) => (
                  <Icon key={mark} {...MARKS[mark]} size={14} tone="muted" />
                ))}
              </View>
            </PaperRow>
            <IconButton
              icon={expanded ? "chevron-up" : "chevron-down"}
              label={expanded ? "Hide abstract" : "Show abstract"}
              look="bare"
              style={styles.toggle}
              onPress={onToggle}
            />
          </>
        )}
      </SwipeRow>
      {expanded && (
        <View style={[surfaces.stack, styles.abstract]}>
          <MathText selectable source={paper.abstract} />
          <View style={surfaces.row}>
            <SaveButtons arxivId={paper.arxivId} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 20,
    paddingRight: space.xl,
  },
  toggle: { position: "absolute", right: 0, bottom: 0 },
  abstract: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
