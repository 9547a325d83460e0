import type { ReactElement } from "react";

import { IconButton } from "../components/IconButton";
import { findReadNextItem } from "../db/repositories/readNext";
import { useStored } from "../hooks/useStored";
import { usePaperActions } from "./usePaperActions";

/** A paper's Read Next toggle and Add to bundle. */
export function SaveButtons({ arxivId }: { arxivId: string }): ReactElement {
  const { queue, unqueue, chooseBundles } = usePaperActions(arxivId);
  const queued = useStored({
    key: ["read-next-item", arxivId],
    tables: ["read_next"],
    read: (sql) => findReadNextItem(sql, arxivId),
  });
  return (
    <>
      <IconButton
        icon="bookmark"
        label={queued ? "Remove from Read Next" : "Read Next"}
        look={queued ? "chosen" : "pill"}
        onPress={queued ? unqueue : queue}
      />
      <IconButton icon="folder-plus" label="Add to bundle" onPress={chooseBundles} />
    </>
  );
}
