import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import type { Region } from "../model/pageView";

const TOP_CONTROLS = 68;
const SHORT_SCREEN = 500;

/** Where a whole page fits in the window: between the controls, unless the screen is too short to spare the room. */
export function usePageFrame(bottomControls: number): Region {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const roomy = height > SHORT_SCREEN;
  const top = insets.top + (roomy ? TOP_CONTROLS : 0);
  const bottom = insets.bottom + (roomy ? bottomControls : 0);
  return {
    x: insets.left,
    y: top,
    width: width - insets.left - insets.right,
    height: height - top - bottom,
  };
}
