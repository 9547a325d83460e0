import { type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import PagerView from "react-native-pager-view";

import type { PagerProps } from "../services/pager";

export function DevicePager({
  index,
  onIndexChange,
  swipeEnabled,
  children,
}: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  const [initialPage] = useState(index);
  const shown = useRef(index);

  useEffect(() => {
    if (shown.current !== index) pager.current?.setPageWithoutAnimation(index);
  }, [index]);

  return (
    <PagerView
      ref={pager}
      style={StyleSheet.absoluteFill}
      initialPage={initialPage}
      scrollEnabled={swipeEnabled}
      offscreenPageLimit={1}
      onPageSelected={({ nativeEvent }) => {
        shown.current = nativeEvent.position;
        onIndexChange(nativeEvent.position);
      }}
    >
      {children}
    </PagerView>
  );
}
