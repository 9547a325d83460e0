import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { SafeAreaFrameContext, useSafeAreaFrame } from "react-native-safe-area-context";

import { surfaces } from "../components/surfaces";

/** Keeps `useSafeAreaFrame` at the app's own size. In a browser its provider never measures again. */
export function MeasuredFrame({ children }: { children: ReactNode }): ReactElement {
  const [frame, setFrame] = useState(useSafeAreaFrame());
  return (
    <View
      style={surfaces.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrame((last) =>
          last.width === layout.width && last.height === layout.height ? last : layout,
        )
      }
    >
      <SafeAreaFrameContext value={frame}>{children}</SafeAreaFrameContext>
    </View>
  );
}
