import { type ReactElement, useState } from "react";

import { BottomBar } from "../components/BottomBar";
import { Button } from "../components/Button";
import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import type { Clip, ClippedPage, PageCapture } from "../model/clip";
import { NoteSheet } from "./NoteSheet";
import { saveClip } from "./saveClip";

type Props = { page: ClippedPage; capture(): Promise<PageCapture> };

/** The reader's Clip page and Add note. */
export function ClipPageBar({ page, capture }: Props): ReactElement {
  const runtime = useRuntime();
  const [clip, setClip] = useState<Clip | null>(null);
  const [noting, setNoting] = useState(false);
  const clipPage = useAction(async () => {
    setClip(await saveClip(runtime, page, await capture()));
    runtime.toasts.show(`Page ${page.pageNumber} clipped`);
  });
  return (
    <>
      <BottomBar>
        <Button
          floating
          icon="paperclip"
          label="Clip page"
          busy={clipPage.busy}
          onPress={clipPage.run}
        />
        {clip?.pageNumber === page.pageNumber && (
          <Button
            floating
            kind="primary"
            icon="edit-3"
            label="Add note"
            onPress={() => setNoting(true)}
          />
        )}
      </BottomBar>
      {clip && (
        <NoteSheet key={clip.id} clip={clip} open={noting} onClose={() => setNoting(false)} />
      )}
    </>
  );
}
