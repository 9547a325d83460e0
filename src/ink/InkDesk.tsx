import { Stack } from "expo-router";
import { type ReactElement, useState } from "react";
import { type PointerEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { PageImage, placedAt } from "../components/PageImage";
import { surfaces } from "../components/surfaces";
import { useFileUri } from "../hooks/useFileUri";
import { usePageFrame } from "../hooks/usePageFrame";
import type { Clip } from "../model/clip";
import { fitInside, keepInFrame, pageBounds, type Size, stepZoom } from "../model/pageView";
import { createDesk, type PointerPhase } from "./desk";
import { EditorControls } from "./EditorControls";
import { FinishedStrokes, InkLayer } from "./InkLayer";
import type { InkSession } from "./inkSession";
import { LiveStroke } from "./LiveStroke";

const BOTTOM_CONTROLS = 140;
/** What a finger or a pen without a sensor is taken to press with. */
const EVEN_PRESSURE = 0.5;

export type DeskHandles = { scale: number; zoom(): void; write(): void };

type Props = {
  clip: Clip;
  session: InkSession | undefined;
  viewControls(desk: DeskHandles): ReactElement;
};

/** Clip view and the ink editor are one surface under different controls, so a pen's first stroke is never interrupted. */
export function InkDesk({
  clip: { pageImagePath, pageNumber, pageWidth, pageHeight },
  session,
  viewControls,
}: Props): ReactElement {
  const [desk] = useState(() => createDesk(session));
  const writing = useStore(desk.state, (state) => state.writing);
  const view = useStore(desk.state, (state) => state.view);
  const uri = useFileUri(pageImagePath);
  const frame = usePageFrame(BOTTOM_CONTROLS);
  const page = { width: pageWidth, height: pageHeight };
  const stage = { frame, page: fitInside(page, frame) };
  const inFrame = pageBounds(stage, keepInFrame(stage, view));
  const bounds = { ...inFrame, x: frame.x + inFrame.x, y: frame.y + inFrame.y };

  const handles: DeskHandles = {
    scale: view.scale,
    zoom: () => desk.state.setState({ view: stepZoom(stage, view) }),
    write: () => desk.state.setState({ writing: true, fingerDraws: true }),
  };

  const on =
    (phase: PointerPhase) =>
    ({ nativeEvent: { pointerId, pointerType, clientX, clientY, pressure } }: PointerEvent) => {
      const isPen = pointerType === "pen";
      desk.handle(
        phase,
        {
          id: pointerId,
          isPen,
          x: clientX - frame.x,
          y: clientY - frame.y,
          pressure: (isPen && Math.min(1, pressure)) || EVEN_PRESSURE,
        },
        stage,
      );
    };

  // Contacts begin only on the page's own layer, under the controls. The root follows them wherever they go.
  return (
    <View
      style={surfaces.fullScreen}
      onPointerMove={on("move")}
      onPointerUp={on("up")}
      onPointerCancel={on("cancel")}
      onPointerLeave={on("up")}
    >
      <Stack.Screen options={{ gestureEnabled: false }} />
      <View style={[surfaces.page, placedAt(bounds)]}>
        <PageImage uri={uri} label={`Clipped page ${pageNumber}`} />
      </View>
      <InkLayer bounds={bounds}>
        {session && <SessionStrokes session={session} width={pageWidth} height={pageHeight} />}
      </InkLayer>
      <InkLayer bounds={bounds}>
        <LiveStroke live={desk.live} page={page} />
      </InkLayer>
      {/* Above the ink, so that finding a pointer's target never goes through the strokes. */}
      <View collapsable={false} style={styles.glass} onPointerDown={on("down")}>
        <View testID="ink-surface" style={placedAt(bounds)} />
      </View>
      {writing && session ? (
        <EditorControls desk={desk} session={session} scale={view.scale} onZoom={handles.zoom} />
      ) : (
        viewControls(handles)
      )}
    </View>
  );
}

function SessionStrokes({ session, width, height }: Size & { session: InkSession }): ReactElement {
  return (
    <FinishedStrokes
      strokes={useStore(session.state, ({ strokes }) => strokes)}
      page={{ width, height }}
    />
  );
}

const styles = StyleSheet.create({
  glass: { position: "absolute", inset: 0, _web: { touchAction: "none" } },
});
