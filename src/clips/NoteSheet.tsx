import { type ReactElement, useState } from "react";

import { Button } from "../components/Button";
import { Sheet } from "../components/Sheet";
import { TextField } from "../components/TextField";
import { saveNote } from "../db/repositories/clips";
import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import type { Clip } from "../model/clip";

export function NoteSheet({
  clip,
  open,
  onClose,
}: {
  clip: Clip;
  open: boolean;
  onClose(): void;
}): ReactElement {
  const { db, clock } = useRuntime();
  const [note, setNote] = useState(clip.note);
  const save = useAction(async () => {
    await saveNote(db, clip.id, note, clock.now());
    onClose();
  });
  return (
    <Sheet
      open={open}
      title={`Page ${clip.pageNumber}`}
      onClose={save.run}
      footer={<Button kind="primary" label="Save" onPress={save.run} />}
    >
      <TextField label="Note" multiline autoFocus value={note} onChangeText={setNote} />
    </Sheet>
  );
}
