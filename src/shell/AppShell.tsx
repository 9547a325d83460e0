import { BottomSheetProvider } from "@swmansion/react-native-bottom-sheet";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useUnistyles } from "react-native-unistyles";

import { DailyBackup } from "../backup/DailyBackup";
import { PurchaseSheet } from "../billing/PurchaseSheet";
import { AddToBundleSheet } from "../library/AddToBundleSheet";
import { PdfEngineHost } from "../reader/PdfEngineHost";
import { LaunchGate } from "./LaunchGate";
import { MeasuredFrame } from "./MeasuredFrame";
import { ToastHost } from "./ToastHost";

export function AppShell(): ReactElement {
  const { theme, rt } = useUnistyles();
  const base = rt.themeName === "dark" ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <ThemeProvider
        value={{ ...base, colors: { ...base.colors, background: theme.colors.screen } }}
      >
        <KeyboardProvider>
          <LaunchGate>
            <PdfEngineHost />
            <DailyBackup />
            <BottomSheetProvider>
              <MeasuredFrame>
                <Stack screenOptions={{ headerShown: false }} />
              </MeasuredFrame>
              <AddToBundleSheet />
              <PurchaseSheet />
            </BottomSheetProvider>
            <ToastHost />
          </LaunchGate>
        </KeyboardProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
