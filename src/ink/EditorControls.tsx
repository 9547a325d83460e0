import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { ConfirmSheet } from "../components/ConfirmSheet";
import { FloatingTop } from "../components/FloatingTop";
import { IconButton } from "../components/IconButton";
import { surfaces } from "../components/surfaces";
import { ZoomButton } from "../components/ZoomButton";
import { useAction } from "../hooks/useAction";
import { messageOf } from "../model/failure";
import type { Desk } from "./desk";
import type { InkSession } from "./inkSession";
import { ToolBar } from "./ToolBar";

type Props = { desk: Desk; session: InkSession; scale: number; onZoom(): void };

export function EditorControls({ desk, session, scale, onZoom }: Props): ReactElement {
  const { undoable, redoable, hasDraft, failure } = useStore(session.state);
  const [asking, setAsking] = useState(false);
  const finish = useAction(
    async (outcome: "keep" | "discard") => {
      await session.settle(outcome);
      // The next visit may begin with a pen on Clip view, which should never erase.
      desk.state.setState(({ tool }) => ({
        writing: false,
        tool: tool === "eraser" ? "pen" : tool,
      }));
    },
    () => setAsking(false),
  );
  const leave = (): void => (hasDraft ? setAsking(true) : finish.run("keep"));
  usePreventRemove(true, leave);

  return (
    <>
      <FloatingTop>
        <View style={[surfaces.row, { gap: 5, flexWrap: "wrap" }]}>
          <IconButton
            icon="x"
            label="Close editor"
            look="floating"
            disabled={finish.busy}
            onPress={leave}
          />
          <View style={surfaces.fill} />
          <ZoomButton scale={scale} onPress={onZoom} />
          <IconButton
            icon="corner-up-left"
            label="Undo"
            look="floating"
            disabled={finish.busy || undoable.length === 0}
            onPress={session.undo}
          />
          <IconButton
            icon="corner-up-right"
            label="Redo"
            look="floating"
            disabled={finish.busy || redoable.length === 0}
            onPress={session.redo}
          />
          <Button
            kind="primary"
            label="Done"
            disabled={finish.busy}
            onPress={() => finish.run("keep")}
          />
        </View>
        {failure !== null && (
          <Banner
            tone="danger"
            text={`The ink is not saved yet. ${messageOf(failure)}`}
            action={{ label: "Retry", run: () => finish.run("keep") }}
          />
        )}
      </FloatingTop>
      <ToolBar desk={desk} />
      <ConfirmSheet
        destructive
        open={asking}
        title="Discard your changes?"
        detail="The ink goes back to how it was when you last tapped Done."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        onConfirm={() => finish.run("discard")}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
