import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Banner } from "../components/Banner";
import { BottomBar } from "../components/BottomBar";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { FloatingTop } from "../components/FloatingTop";
import { IconButton } from "../components/IconButton";
import { MathText } from "../components/MathText";
import { PaperRow } from "../components/PaperRow";
import { Sheet } from "../components/Sheet";
import { surfaces } from "../components/surfaces";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { ZoomButton } from "../components/ZoomButton";
import { ExportSheet } from "../export/ExportSheet";
import { goBack } from "../hooks/goBack";
import type { DeskHandles } from "../ink/InkDesk";
import { versionedId } from "../model/arxivId";
import type { Clip } from "../model/clip";
import { routes } from "../model/routes";
import { foldAuthors } from "../model/wording";
import { useLatestPaper } from "../paper/useLatestPaper";
import { space } from "../styles/tokens";
import { DeleteClipsSheet } from "./DeleteClipsSheet";
import { LostImageBanner } from "./LostImageBanner";
import { NoteSheet } from "./NoteSheet";
import { VersionBanner } from "./VersionBanner";

type Props = { clip: Clip; inkFailure: Error | null; desk: DeskHandles };

/** What floats over a clip's page while it is being viewed. */
export function ClipControls({ clip, inkFailure, desk }: Props): ReactElement {
  const { paper } = useLatestPaper(clip.arxivId);
  const [sheet, setSheet] = useState<"note" | "details" | "export" | "delete" | null>(null);
  const close = (): void => setSheet(null);
  const openPage = (): void => router.push(routes.pdf(clip, clip.pageNumber));
  const note = clip.note.trim();

  function openPaper(): void {
    close();
    router.push(routes.paper(clip.arxivId));
  }

  return (
    <>
      <FloatingTop>
        <View style={surfaces.row}>
          <IconButton icon="chevron-left" label="Back" look="floating" onPress={goBack} />
          <View style={surfaces.fill} />
          <ZoomButton scale={desk.scale} onPress={desk.zoom} />
          <IconButton
            icon="book-open"
            label="Open paper at page"
            look="floating"
            onPress={openPage}
          />
          <IconButton
            icon="share"
            label="Share as PDF"
            look="floating"
            onPress={() => setSheet("export")}
          />
          <IconButton
            icon="trash-2"
            label="Delete"
            look="floating"
            onPress={() => setSheet("delete")}
          />
        </View>
        <LostImageBanner path={clip.pageImagePath} onOpenPage={openPage} />
        {inkFailure && <Banner tone="danger" text={inkFailure.message} />}
        {clip.overlongNote !== null && (
          <Banner
            tone="warning"
            text="A draft of the note is over the limit"
            action={{ label: "Shorten", run: () => setSheet("note") }}
          />
        )}
        {paper && <VersionBanner clip={clip} paper={paper} />}
      </FloatingTop>
      <BottomBar>
        <View style={[surfaces.fill, surfaces.stack]}>
          <Tappable
            style={[surfaces.card, surfaces.floating, styles.summary]}
            onPress={() => setSheet("details")}
          >
            <MathText
              variant="action"
              tone={note ? "text" : "second"}
              numberOfLines={2}
              isNote={note !== ""}
              source={note || (paper?.title ?? "")}
            />
            <Text
              variant="smallFact"
              tone="second"
            >{`p. ${clip.pageNumber} · ${versionedId(clip)}`}</Text>
          </Tappable>
          <View style={surfaces.row}>
            <Button floating icon="edit-3" label="Edit note" onPress={() => setSheet("note")} />
            <Button
              floating
              kind="primary"
              icon="pen-tool"
              label="Write"
              disabled={inkFailure !== null}
              onPress={desk.write}
            />
          </View>
        </View>
      </BottomBar>
      <Sheet open={sheet === "details"} title={`Page ${clip.pageNumber}`} onClose={close}>
        {note !== "" && <MathText selectable isNote source={note} />}
        <Card>
          {paper && (
            <PaperRow title={paper.title} byline={foldAuthors(paper.authors)} onPress={openPaper} />
          )}
        </Card>
      </Sheet>
      <NoteSheet clip={clip} open={sheet === "note"} onClose={close} />
      <ExportSheet clipIds={[clip.id]} open={sheet === "export"} onClose={close} />
      <DeleteClipsSheet
        ids={[clip.id]}
        open={sheet === "delete"}
        onDeleted={goBack}
        onClose={close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingHorizontal: space.lg, paddingVertical: 10 },
});
