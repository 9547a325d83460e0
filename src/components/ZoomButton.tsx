import type { ReactElement } from "react";

import { LAST_ZOOM_STEP } from "../model/pageView";
import { IconButton } from "./IconButton";

export function ZoomButton({ scale, onPress }: { scale: number; onPress(): void }): ReactElement {
  const enlarges = scale < LAST_ZOOM_STEP;
  return (
    <IconButton
      icon={enlarges ? "zoom-in" : "zoom-out"}
      label={enlarges ? "Zoom in" : "Zoom out"}
      look="floating"
      onPress={onPress}
    />
  );
}
