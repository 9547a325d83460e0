import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { FailureNotice, Notice } from "../components/Notice";
import { PageImage, placedAt } from "../components/PageImage";
import { surfaces } from "../components/surfaces";
import { useRuntime } from "../hooks/useRuntime";
import {
  fitInside,
  keepInFrame,
  pageBounds,
  type PageView,
  type Region,
  type Stage,
  visibleRegion,
  WHOLE_PAGE,
} from "../model/pageView";
import type { PdfFile } from "../services/pdfEngine";
import { motion } from "../styles/tokens";
import { pageDrawing } from "./pageDrawing";
import type { Zoom } from "./useZoom";

/** How far beyond the frame a zoomed page is drawn sharp: under the controls, and for the start of a pan. */
const SHARP_MARGIN = 140;

type Props = {
  file: PdfFile;
  page: number;
  frame: Region;
  zoom: Zoom;
  /** A neighbour is `waiting` until the current page is on screen. */
  role: "current" | "ahead" | "waiting";
  onShown(page: number): void;
};

export function ReaderPage({
  file,
  page,
  frame,
  zoom: { live, settled },
  role,
  onShown,
}: Props): ReactElement {
  const runtime = useRuntime();
  const [loaded, setLoaded] = useState(false);
  const current = role === "current";
  const { data, error, refetch } = useQuery({
    ...pageDrawing(runtime, { file, page, frame }, current ? "now" : "ahead"),
    enabled: role !== "waiting",
    placeholderData: keepPreviousData,
  });
  const stage = { frame, page: fitInside(data?.size ?? frame, frame) };
  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = keepInFrame(stage, live.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  useEffect(() => {
    if (!current || !loaded) return;
    // The pause lets the page finish arriving before its neighbours take the processor.
    const timer = setTimeout(() => onShown(page), motion.fadeMs);
    return () => clearTimeout(timer);
  }, [current, loaded, page, onShown]);

  return (
    <View aria-hidden={!current} style={placedAt(frame)}>
      {error && current && (
        <FailureNotice title={`Page ${page} could not be drawn`} error={error} onRetry={refetch} />
      )}
      {!data && !error && current && <Notice busy title={`Page ${page}`} />}
      {data && (
        <Animated.View style={[placedAt(pageBounds(stage, WHOLE_PAGE)), zoomed]}>
          <View
            testID={loaded ? `pdf-page:${page}` : undefined}
            style={[surfaces.fill, surfaces.page]}
          >
            <PageImage uri={data.uri} label={`Page ${page}`} onLoad={() => setLoaded(true)} />
            {current && settled.scale > 1 && (
              <SharpRegion
                file={file}
                page={page}
                stage={stage}
                view={keepInFrame(stage, settled)}
              />
            )}
          </View>
        </Animated.View>
      )}
    </View>
  );
}

/** Draws only what a zoomed page shows, so the picture is about the screen's size at any zoom. */
function SharpRegion({
  file,
  page,
  stage,
  view,
}: {
  file: PdfFile;
  page: number;
  stage: Stage;
  view: PageView;
}): ReactElement | null {
  const runtime = useRuntime();
  const wanted = {
    file,
    page,
    frame: stage.frame,
    scale: view.scale,
    region: visibleRegion(stage, view, SHARP_MARGIN),
  };
  const { data } = useQuery({ ...pageDrawing(runtime, wanted), placeholderData: keepPreviousData });
  if (!data?.region) return null;
  const { x, y, width, height } = data.region;
  // A transform places it, since layout would round to whole pixels and the zoom would magnify that.
  const transform = [
    { translateX: x * stage.page.width },
    { translateY: y * stage.page.height },
    { scaleX: width },
    { scaleY: height },
  ];
  return (
    <View
      aria-hidden
      testID="pdf-sharp-region"
      style={{ position: "absolute", inset: 0, transformOrigin: "top left", transform }}
    >
      <PageImage key={data.uri} uri={data.uri} label="" />
    </View>
  );
}
