import { Image } from "expo-image";
import type { ReactElement } from "react";

import { useFileUri } from "../hooks/useFileUri";
import type { Clip } from "../model/clip";
import { PAGE_WHITE } from "../styles/tokens";

export function ClipImage({ clip, path }: { clip: Clip; path: string }): ReactElement {
  const uri = useFileUri(path);
  return (
    <Image
      source={uri}
      recyclingKey={path}
      accessibilityLabel={`Page ${clip.pageNumber}`}
      style={{
        width: "100%",
        aspectRatio: clip.pageWidth / clip.pageHeight,
        backgroundColor: PAGE_WHITE,
      }}
    />
  );
}
