import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { PixelRatio, View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { describeImage } from "../clips/describeImage";
import { PageImage } from "../components/PageImage";
import { readInk } from "../db/repositories/ink";
import {
  listStaleThumbnails,
  replaceThumbnail,
  type StaleThumbnail,
} from "../db/repositories/thumbnails";
import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import { useStored } from "../hooks/useStored";
import { THUMBNAIL_BOX } from "../model/clip";
import { fitInside } from "../model/pageView";
import { bytesOfDataUri } from "../reader/capturePage";
import { commitWithFiles } from "../runtime/commitWithFiles";
import { PAGE_WHITE } from "../styles/tokens";
import { MergedStrokes, InkLayer } from "./InkLayer";

const SITTING_LIMIT_MS = 10_000;

/** Remakes the thumbnails of clips whose ink has changed, one at a time and out of sight. */
export function ThumbnailStudio(): ReactElement | null {
  const focused = useIsFocused();
  // One that fails keeps its old thumbnail, and is tried again at the next launch.
  const [failed, setFailed] = useState<string[]>([]);
  const stale = useStored({
    key: ["stale-thumbnails"],
    tables: ["stale_thumbnails", "clips"],
    read: listStaleThumbnails,
    enabled: focused,
  });
  const clip = focused && stale?.find(({ id }) => !failed.includes(id));
  return clip ? (
    <Sitting
      key={`${clip.thumbnailPath}:${clip.revision}`}
      clip={clip}
      onFailure={() => setFailed([...failed, clip.id])}
    />
  ) : null;
}

function Sitting({
  clip,
  onFailure,
}: {
  clip: StaleThumbnail;
  onFailure(): void;
}): ReactElement | null {
  const runtime = useRuntime();
  const subject = useRef<View>(null);
  const { data } = useQuery({
    queryKey: ["thumbnail-sitting", clip.thumbnailPath, clip.revision],
    queryFn: async () => ({
      uri: await runtime.files.uri(clip.pageImagePath),
      ink: await readInk(runtime.db, clip.id),
    }),
    gcTime: 0,
  });
  const capture = useAction(async () => {
    await new Promise(requestAnimationFrame);
    const bytes = bytesOfDataUri(
      await captureRef(subject, { format: "jpg", quality: 0.8, result: "data-uri" }),
    );
    const image = await describeImage(runtime, bytes);
    await commitWithFiles(runtime, {
      adds: [image.path],
      write: () => runtime.files.write(image.path, bytes),
      commit: (sql) => replaceThumbnail(sql, clip, image),
    });
  }, onFailure);

  useEffect(() => {
    const timer = setTimeout(onFailure, SITTING_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [onFailure]);

  if (!data) return null;
  const page = { width: clip.pageWidth, height: clip.pageHeight };
  const size = fitInside(page, {
    width: THUMBNAIL_BOX.width / PixelRatio.get(),
    height: THUMBNAIL_BOX.height / PixelRatio.get(),
  });
  return (
    <View aria-hidden style={{ position: "absolute", left: -2 * size.width }}>
      <View ref={subject} collapsable={false} style={{ ...size, backgroundColor: PAGE_WHITE }}>
        <PageImage uri={data.uri} label="" onDisplay={capture.run} />
        <InkLayer bounds={{ x: 0, y: 0, ...size }}>
          <MergedStrokes strokes={data.ink.strokes} page={page} />
        </InkLayer>
      </View>
    </View>
  );
}
