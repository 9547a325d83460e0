import { useQuery } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { ClipPageBar } from "../clips/ClipPageBar";
import { surfaces } from "../components/surfaces";
import { type CachedPdf, saveLastPage } from "../db/repositories/cachedPdfs";
import { listClipsOfVersion } from "../db/repositories/clips";
import { usePageFrame } from "../hooks/usePageFrame";
import { useRuntime } from "../hooks/useRuntime";
import { useStored } from "../hooks/useStored";
import { fitInside, stepZoom, viewAfterTurn } from "../model/pageView";
import { ContentsSheet } from "./ContentsSheet";
import { FindSheet } from "./FindSheet";
import { READER_FOOT } from "./opening";
import { pageDrawing } from "./pageDrawing";
import { ReaderBar } from "./ReaderBar";
import { ReaderPage } from "./ReaderPage";
import { useZoom } from "./useZoom";

const PAGES_BEHIND = 1;
const PAGES_AHEAD = 2;

export function Reader({ pdf, firstPage }: { pdf: CachedPdf; firstPage: number }): ReactElement {
  const runtime = useRuntime();
  const frame = usePageFrame(READER_FOOT);
  const [page, setPage] = useState(firstPage);
  const [shownPage, setShownPage] = useState<number | null>(null);
  const [controlsShown, setControlsShown] = useState(true);
  const [sheet, setSheet] = useState<"contents" | "find" | null>(null);
  const clips = useStored({
    key: ["version-clips", pdf.path],
    tables: ["clips"],
    read: (sql) => listClipsOfVersion(sql, pdf),
  });
  const drawing = useQuery(pageDrawing(runtime, { file: pdf, page, frame }));
  const stage = { frame, page: fitInside(drawing.data?.size ?? frame, frame) };
  const zoom = useZoom(stage, frame);

  useEffect(() => {
    // Losing the last page is not worth interrupting the reader for.
    saveLastPage(runtime.db, pdf, page, runtime.clock.now()).catch(() => {});
  }, [runtime, pdf, page]);

  function goTo(next: number): void {
    if (next === page || next < 1 || next > pdf.pageCount) return;
    zoom.jumpTo(viewAfterTurn(stage, zoom.settled));
    setPage(next);
  }

  function choose(next: number): void {
    setSheet(null);
    goTo(next);
  }

  const clippedPages = [...new Set(clips?.map(({ pageNumber }) => pageNumber))];
  return (
    <View style={surfaces.fullScreen}>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <GestureDetector
        gesture={zoom.gesture({
          onTap: () => setControlsShown(!controlsShown),
          onPullPast: (step) => goTo(page + step),
        })}
      >
        <View collapsable={false} style={surfaces.fill}>
          <runtime.Pager
            index={page - 1}
            onIndexChange={(index) => goTo(index + 1)}
            swipeEnabled={zoom.settled.scale === 1}
          >
            {Array.from({ length: pdf.pageCount }, (_, index) => {
              const distance = index + 1 - page;
              const near = distance >= -PAGES_BEHIND && distance <= PAGES_AHEAD;
              return (
                <View key={index} collapsable={false} style={SLOT}>
                  {near && (
                    <ReaderPage
                      file={pdf}
                      page={index + 1}
                      frame={frame}
                      zoom={zoom}
                      role={distance === 0 ? "current" : shownPage === page ? "ahead" : "waiting"}
                      onShown={setShownPage}
                    />
                  )}
                </View>
              );
            })}
          </runtime.Pager>
        </View>
      </GestureDetector>
      {controlsShown && (
        <>
          <ReaderBar
            pdf={pdf}
            page={page}
            clipped={clippedPages.includes(page)}
            scale={zoom.settled.scale}
            onZoom={() => zoom.glideTo(stepZoom(stage, zoom.settled))}
            onOpen={setSheet}
          />
          <ClipPageBar
            pdf={pdf}
            page={page}
            clip={clips?.find(({ pageNumber }) => pageNumber === page)}
          />
        </>
      )}
      <ContentsSheet
        open={sheet === "contents"}
        pdf={pdf}
        page={page}
        clippedPages={clippedPages}
        onChoose={choose}
        onClose={() => setSheet(null)}
      />
      <FindSheet
        open={sheet === "find"}
        pdf={pdf}
        onChoose={choose}
        onClose={() => setSheet(null)}
      />
    </View>
  );
}

// The phone's pager sizes its children itself, and ignores flex.
const SLOT = { width: "100%", height: "100%", overflow: "hidden" } as const;
