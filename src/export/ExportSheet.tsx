import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useRef, useState } from "react";

import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ListRow } from "../components/ListRow";
import { FailureNotice } from "../components/Notice";
import { ProgressBar } from "../components/ProgressBar";
import { Sheet } from "../components/Sheet";
import { Text } from "../components/Text";
import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import { countOf, factLine, formatBytes } from "../model/wording";
import { exportClips } from "./exportClips";

/** Android reports a file as sent once an app is chosen, and that app may read it only later. */
const KEEP_SENT_MS = 10 * 60_000;
const PDF_TYPE = "application/pdf";

type Props = { clipIds: string[]; open: boolean; onClose(): void };

export function ExportSheet({ clipIds, open, onClose }: Props): ReactElement {
  return (
    <Sheet open={open} title="Share as PDF" onClose={onClose}>
      <Export clipIds={clipIds} onCancel={onClose} />
    </Sheet>
  );
}

function Export({ clipIds, onCancel }: { clipIds: string[]; onCancel(): void }): ReactElement {
  const runtime = useRuntime();
  const [pagesDone, setPagesDone] = useState(0);
  const { data, error, refetch } = useQuery({
    queryKey: ["export", clipIds],
    queryFn: ({ signal }) => exportClips(runtime, clipIds, { signal, onProgress: setPagesDone }),
    gcTime: 0,
  });

  if (error)
    return <FailureNotice title="The PDF could not be made" error={error} onRetry={refetch} />;
  if (data) return <Destinations {...data} pages={clipIds.length} />;
  return (
    <>
      <Text tone="second">{`Making the PDF… ${pagesDone} of ${clipIds.length}`}</Text>
      <ProgressBar label="Export" fraction={pagesDone / clipIds.length} />
      <Button label="Cancel export" onPress={onCancel} />
    </>
  );
}

function Destinations({
  folder,
  path,
  size,
  pages,
}: {
  folder: string;
  path: string;
  size: number;
  pages: number;
}): ReactElement {
  const { files, sharing, toasts } = useRuntime();
  const keepMs = useRef(0);

  useEffect(
    () => () => void setTimeout(() => files.remove(folder).catch(() => {}), keepMs.current),
    [files, folder],
  );

  const deliver = useAction(async (way: "send" | "save" | "print") => {
    if (way !== "save") keepMs.current = KEEP_SENT_MS;
    const outcome = await sharing[way](path, PDF_TYPE);
    if (way === "save" && outcome === "done") toasts.show("PDF saved");
  });

  return (
    <>
      <Text variant="fact" tone="second">
        {factLine(countOf(pages, "page"), formatBytes(size))}
      </Text>
      <Card>
        <ListRow icon="send" title="Send" onPress={() => deliver.run("send")} />
        <ListRow icon="folder" title="Save to Files" onPress={() => deliver.run("save")} />
        <ListRow icon="printer" title="Print" onPress={() => deliver.run("print")} />
      </Card>
    </>
  );
}
