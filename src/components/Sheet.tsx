import { ModalBottomSheet } from "@swmansion/react-native-bottom-sheet";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Keyboard, ScrollView, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { createStore } from "zustand/vanilla";

import { radius, size, space } from "../styles/tokens";
import { IconButton } from "./IconButton";
import { surfaces } from "./surfaces";
import { Text } from "./Text";

const SHAPE = {
  borderTopLeftRadius: radius.sheet,
  borderTopRightRadius: radius.sheet,
  borderCurve: "continuous",
} as const;

/** How many sheets are open, so that a toast can keep clear of them. */
export const openSheets = createStore(() => 0);

type Props = {
  open: boolean;
  title: string;
  onClose(): void;
  /** After the sheet has left the screen, when another overlay may open. */
  onClosed?(): void;
  /** Mounted only while the sheet shows. It scrolls when it does not fit. */
  children?: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
};

/** Most sheets are never opened, so each costs nothing until it is. */
export function Sheet(props: Props): ReactElement | null {
  const [wanted, setWanted] = useState(props.open);
  if (props.open && !wanted) setWanted(true);
  return wanted ? <MountedSheet {...props} /> : null;
}

function MountedSheet({ open, onClose, onClosed, ...content }: Props): ReactElement {
  const { theme } = useUnistyles();

  useEffect(() => {
    if (!open) return;
    openSheets.setState((count) => count + 1);
    return () => openSheets.setState((count) => count - 1);
  }, [open]);

  function close(): void {
    Keyboard.dismiss();
    onClose();
  }

  return (
    <ModalBottomSheet
      lazy
      index={open ? 1 : 0}
      maxWidth={size.column}
      scrimColor={theme.colors.scrim}
      surface={<View style={styles.surface} />}
      surfaceStyle={SHAPE}
      onCloseRequest={close}
      onIndexChange={(index) => index === 0 && close()}
      onSettle={(index) => index === 0 && onClosed?.()}
    >
      <SheetContent {...content} onClose={close} />
    </ModalBottomSheet>
  );
}

function SheetContent({
  title,
  onClose,
  children,
  footer,
}: Omit<Props, "open" | "onClosed">): ReactElement {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return (
    <View
      role="dialog"
      aria-label={title}
      style={styles.content(height - top - space.xl, Math.max(bottom, keyboardHeight) + space.lg)}
    >
      <View style={styles.handle} />
      <View style={styles.header}>
        <Text role="heading" variant="title" numberOfLines={2} style={surfaces.fill}>
          {title}
        </Text>
        <IconButton icon="x" label="Close" onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.stack}>{children}</View>
      </ScrollView>
      {footer && <View style={styles.stack}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  surface: { position: "absolute", inset: 0, backgroundColor: theme.colors.sheet },
  content: (maxHeight: number, paddingBottom: number) => ({
    maxHeight,
    paddingBottom,
    paddingTop: space.sm,
    gap: space.md,
  }),
  handle: {
    width: 36,
    height: 4,
    marginBottom: -space.sm,
    alignSelf: "center",
    borderRadius: radius.round,
    backgroundColor: theme.colors.edge,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  stack: { gap: space.md, paddingHorizontal: space.lg },
}));
