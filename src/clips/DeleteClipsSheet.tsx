import type { ReactElement } from "react";

import { ConfirmSheet } from "../components/ConfirmSheet";
import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import { deleteClips } from "./saveClip";

type Props = { ids: string[]; open: boolean; onDeleted(): void; onClose(): void };

export function DeleteClipsSheet({ ids, open, onDeleted, onClose }: Props): ReactElement {
  const runtime = useRuntime();
  const remove = useAction(async () => {
    await deleteClips(runtime, ids);
    onClose();
    onDeleted();
  });
  return (
    <ConfirmSheet
      destructive
      open={open}
      title={ids.length > 1 ? `Delete ${ids.length} clips?` : "Delete this clip?"}
      detail="The note and the ink go with each clip. This cannot be undone."
      confirmLabel={ids.length > 1 ? "Delete clips" : "Delete clip"}
      busy={remove.busy}
      onConfirm={remove.run}
      onCancel={onClose}
    />
  );
}
