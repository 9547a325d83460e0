import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";

import type { Region } from "../model/pageView";

type Props = Pick<ImageProps, "onLoad" | "onDisplay" | "onError" | "recyclingKey"> & {
  uri?: string;
  label: string;
};

/** A picture of a page that fills its parent and keeps all its pixels for zooming. */
export function PageImage({ uri, label, ...props }: Props): ReactElement {
  return (
    <Image
      {...props}
      source={uri}
      accessibilityLabel={label}
      contentFit="fill"
      cachePolicy="none"
      allowDownscaling={false}
      loading="eager"
      draggable={false}
      style={FILL}
    />
  );
}

const FILL = { position: "absolute", inset: 0 } as const;

/** The style that puts a view at a region of its parent. */
export function placedAt({ x, y, width, height }: Region): {
  position: "absolute";
  left: number;
  top: number;
  width: number;
  height: number;
} {
  return { position: "absolute", left: x, top: y, width, height };
}
