import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Notice } from "../components/Notice";
import { setReadNextDone } from "../db/repositories/readNext";
import { READ_NEXT } from "../db/repositories/shelves";
import { useAction } from "../hooks/useAction";
import { useRetryNotice } from "../hooks/useRetryNotice";
import { useRuntime } from "../hooks/useRuntime";
import { queueDownloads, setQueued } from "./readNext";
import { ShelfList } from "./ShelfList";

export function ReadNextList(): ReactElement {
  const runtime = useRuntime();
  const markDone = useAction((arxivId: string, done: boolean) =>
    setReadNextDone(runtime.db, arxivId, done),
  );
  const remove = useAction((arxivId: string) => setQueued(runtime, arxivId, false));
  return (
    <ShelfList
      shelf={READ_NEXT}
      header={<DownloadAll />}
      empty={
        <Notice
          icon="bookmark"
          title="Nothing to read next"
          detail="Swipe a paper to the right in the feed, or tap its bookmark."
        />
      }
      menuFor={({ arxivId, done }) => [
        {
          label: done ? "Mark not done" : "Mark done",
          icon: "check-circle",
          run: () => markDone.run(arxivId, !done),
        },
        { label: "Remove", icon: "x-circle", destructive: true, run: () => remove.run(arxivId) },
      ]}
    />
  );
}

function DownloadAll(): ReactElement {
  const downloads = queueDownloads(useRuntime());
  const batch = useStore(downloads.batch);
  const start = useAction(downloads.start);
  const retryNotice = useRetryNotice("arxiv.org");
  if (!batch) return <Button icon="download" label="Download all" onPress={start.run} />;
  return (
    <Banner
      busy
      text={retryNotice ?? `Downloading ${batch.done + 1} of ${batch.total}, at arXiv’s pace`}
      action={{ label: "Stop", run: batch.stop }}
    />
  );
}
