import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FloatingTop } from "../components/FloatingTop";
import { Icon } from "../components/Icon";
import { IconButton } from "../components/IconButton";
import { surfaces } from "../components/surfaces";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { ZoomButton } from "../components/ZoomButton";
import type { CachedPdf } from "../db/repositories/cachedPdfs";
import { goBack } from "../hooks/goBack";
import { size } from "../styles/tokens";

type Props = {
  pdf: CachedPdf;
  page: number;
  clipped: boolean;
  scale: number;
  onZoom(): void;
  onOpen(sheet: "contents" | "find"): void;
};

export function ReaderBar({ pdf, page, clipped, scale, onZoom, onOpen }: Props): ReactElement {
  const counter = `${page} / ${pdf.pageCount} · v${pdf.version}`;
  return (
    <FloatingTop>
      <View style={[surfaces.row, styles.bar]}>
        <IconButton icon="x" label="Close reader" look="floating" onPress={goBack} />
        <Tappable
          aria-label={`${counter}${clipped ? ", clipped" : ""}. Jump to a page`}
          onPress={() => onOpen("contents")}
          style={[surfaces.pill, surfaces.floating, surfaces.row, styles.counter]}
        >
          {clipped && <Icon name="paperclip" size={14} tone="text" />}
          <Text
            variant="fact"
            tone="second"
            numberOfLines={2}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            style={styles.figures}
          >
            {counter}
          </Text>
        </Tappable>
        <ZoomButton scale={scale} onPress={onZoom} />
        <IconButton
          icon="search"
          label="Find in paper"
          look="floating"
          onPress={() => onOpen("find")}
        />
        <IconButton
          icon="align-left"
          label="Outline"
          look="floating"
          onPress={() => onOpen("contents")}
        />
      </View>
    </FloatingTop>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 5 },
  counter: {
    flex: 1,
    minHeight: size.target,
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 6,
  },
  figures: { flexShrink: 1, textAlign: "center" },
});
