import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { useRuntime } from "../hooks/useRuntime";
import { pdfRenderer } from "./pdfRenderer";

/** Keeps the engine running out of sight, so that it is ready before Read PDF is tapped. */
export function PdfEngineHost(): ReactElement {
  const runtime = useRuntime();
  const { generation, engineProps } = pdfRenderer(runtime);
  return (
    <View aria-hidden style={styles.hidden}>
      <runtime.PdfEngine key={useStore(generation)} {...engineProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
