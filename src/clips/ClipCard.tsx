import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MathText } from "../components/MathText";
import { PageImage } from "../components/PageImage";
import { surfaces } from "../components/surfaces";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import type { ClipCardData } from "../db/repositories/clipCards";
import { useFileUri } from "../hooks/useFileUri";
import { fitInside } from "../model/pageView";
import { factLine } from "../model/wording";
import { space } from "../styles/tokens";

/** Between US Letter and A4. */
const CELL_SHAPE = 1.35;

type Props = {
  clip: ClipCardData;
  width: number;
  /** In Select mode, its place in the order chosen from 1, or 0 when it is not chosen. */
  rank?: number;
  onPress(): void;
};

export function ClipCard({ clip, width, rank, onPress }: Props): ReactElement {
  const uri = useFileUri(clip.thumbnailPath);
  const cell = { width, height: Math.round(width * CELL_SHAPE) };
  const selecting = rank !== undefined;
  const news = clip.withdrawn
    ? "Withdrawn"
    : (clip.latestVersion ?? 0) > clip.version && `v${clip.latestVersion} is out`;
  return (
    <Tappable
      testID="clip-card"
      role={selecting ? "checkbox" : "button"}
      aria-checked={selecting ? rank > 0 : undefined}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.cell, cell]}>
        <View
          style={[
            surfaces.page,
            fitInside({ width: clip.pageWidth, height: clip.pageHeight }, cell),
          ]}
        >
          <PageImage uri={uri} recyclingKey={clip.id} label={`Page ${clip.pageNumber}`} />
          {selecting && (
            <View
              style={[surfaces.pill, surfaces.floating, styles.rank, rank > 0 && surfaces.chosen]}
            >
              {rank > 0 && (
                <Text variant="fact" tone="onAccent">
                  {rank}
                </Text>
              )}
            </View>
          )}
        </View>
      </View>
      {clip.note.trim() !== "" && (
        <MathText variant="action" numberOfLines={2} isNote source={clip.note.trim()} />
      )}
      <MathText variant="label" tone="second" numberOfLines={1} source={clip.title} />
      <Text variant="smallFact" tone="muted">
        {factLine(`p. ${clip.pageNumber}`, `v${clip.version}`, news)}
      </Text>
    </Tappable>
  );
}

export const CARD_GAP = 10;

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: CARD_GAP / 2, paddingBottom: space.lg },
  cell: { alignItems: "center", justifyContent: "flex-end", marginBottom: 6 },
  rank: {
    position: "absolute",
    top: space.sm,
    right: space.md,
    minWidth: 30,
    minHeight: 30,
    alignItems: "center",
    justifyContent: "center",
  },
});
