import { type ReactElement, useState } from "react";

import { BottomBar } from "../components/BottomBar";
import { Button } from "../components/Button";
import { ConfirmSheet } from "../components/ConfirmSheet";
import type { CachedPdf } from "../db/repositories/cachedPdfs";
import { listClipsOfVersion } from "../db/repositories/clips";
import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import type { Clip } from "../model/clip";
import { messageOf } from "../model/failure";
import { capturePage } from "../reader/capturePage";
import { NoteSheet } from "./NoteSheet";
import { deleteClips, saveClip } from "./saveClip";

/** The reader's Clip page and Add note. `clip` is the page's newest, if it has one. */
export function ClipPageBar({
  pdf,
  page,
  clip,
}: {
  pdf: CachedPdf;
  page: number;
  clip?: Clip;
}): ReactElement {
  const runtime = useRuntime();
  const { db, toasts } = runtime;
  const [sheet, setSheet] = useState<"again" | "note" | null>(null);

  const clipPage = useAction(
    async (confirmed: boolean) => {
      const asks =
        !confirmed &&
        (await listClipsOfVersion(db, pdf)).some(({ pageNumber }) => pageNumber === page);
      setSheet(asks ? "again" : null);
      if (asks) return;
      const { id } = await saveClip(
        runtime,
        { arxivId: pdf.arxivId, version: pdf.version, pageNumber: page },
        await capturePage(runtime, pdf, page),
      );
      toasts.show(`Page ${page} clipped`, { label: "Undo", run: () => deleteClips(runtime, [id]) });
    },
    (error) => toasts.showError(`Page ${page} was not clipped. ${messageOf(error)}`),
  );

  function openNote(): void {
    // Its Undo would otherwise sit over the note, and take the note with it.
    toasts.dismiss();
    setSheet("note");
  }

  return (
    <>
      <BottomBar>
        <Button
          floating
          icon="paperclip"
          label="Clip page"
          busy={clipPage.busy}
          onPress={() => clipPage.run(false)}
        />
        {clip && (
          <Button
            floating
            kind="primary"
            icon="edit-3"
            label={clip.note ? "Edit note" : "Add note"}
            onPress={openNote}
          />
        )}
      </BottomBar>
      <ConfirmSheet
        open={sheet === "again"}
        title="Clip again?"
        detail={`Page ${page} is already in your clips. A second clip has its own note and ink.`}
        confirmLabel="Clip again"
        onConfirm={() => clipPage.run(true)}
        onCancel={() => setSheet(null)}
      />
      {clip && (
        <NoteSheet
          key={clip.id}
          clip={clip}
          open={sheet === "note"}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
