import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "../components/Button";
import { Notice } from "../components/Notice";
import { ProgressBar } from "../components/ProgressBar";
import { Screen } from "../components/Screen";
import { TopBar } from "../components/TopBar";
import { goBack } from "../hooks/goBack";
import { useRetryNotice } from "../hooks/useRetryNotice";
import { useRuntime } from "../hooks/useRuntime";
import { useStoredPaper } from "../hooks/useStoredPaper";
import type { PaperRef } from "../model/arxivId";
import { Failure } from "../model/failure";
import { routes } from "../model/routes";
import { formatBytes } from "../model/wording";
import type { Progress } from "../services/files";
import { obtainPdf } from "./obtainPdf";
import { cachedOpening, type Opening, openingOf } from "./opening";
import { Reader } from "./Reader";

const TITLE_BY_FAILURE: Record<string, string> = {
  offline: "Connect to download this paper",
  withdrawn: "Withdrawn",
  unavailable: "The PDF is unavailable",
  "unknown-paper": "No such paper",
  damaged: "The file is damaged",
  "too-large": "The PDF is too large",
};

export function ReaderScreen({
  wanted,
  startPage,
}: {
  wanted: PaperRef;
  startPage: number | null;
}): ReactElement {
  const runtime = useRuntime();
  const [progress, setProgress] = useState<Progress | null>(null);
  const { data, error, refetch } = useQuery({
    queryKey: ["pdf", wanted],
    queryFn: async ({ signal }) => {
      const pdf = await obtainPdf(runtime, wanted, {
        urgency: "tapped",
        signal,
        onProgress: setProgress,
      });
      return openingOf(runtime, pdf);
    },
    initialData: () =>
      runtime.queries.getQueryData<Opening | null>(cachedOpening(runtime, wanted).queryKey) ??
      undefined,
    gcTime: 0,
  });

  if (data)
    return (
      <Reader pdf={data.pdf} firstPage={Math.min(startPage ?? data.lastPage, data.pdf.pageCount)} />
    );
  return (
    <Screen>
      <TopBar onBack={goBack} />
      {error ? (
        <DownloadFailure error={error} wanted={wanted} onRetry={refetch} />
      ) : (
        <DownloadProgress progress={progress} />
      )}
    </Screen>
  );
}

function DownloadProgress({ progress }: { progress: Progress | null }): ReactElement {
  const retryNotice = useRetryNotice("arxiv.org");
  const amount =
    progress &&
    formatBytes(progress.received) + (progress.total ? ` of ${formatBytes(progress.total)}` : "");
  return (
    <Notice
      busy
      title={progress ? "Downloading…" : "Opening the paper…"}
      detail={retryNotice ?? amount}
    >
      <View style={{ width: 200 }}>
        <ProgressBar
          label="Download"
          fraction={progress?.total ? progress.received / progress.total : 0}
        />
      </View>
      <Button label="Cancel" onPress={goBack} />
    </Notice>
  );
}

function DownloadFailure({
  error,
  wanted,
  onRetry,
}: {
  error: Error;
  wanted: PaperRef;
  onRetry(): unknown;
}): ReactElement {
  const paper = useStoredPaper(wanted.arxivId);
  const kind = error instanceof Failure ? error.kind : "";
  const version = (wanted.version ?? paper?.version ?? 0) - 1;
  return (
    <Notice
      icon={kind === "offline" ? "wifi-off" : "alert-circle"}
      title={TITLE_BY_FAILURE[kind] ?? "The download failed"}
      detail={error.message}
    >
      {kind !== "withdrawn" && <Button label="Retry" icon="refresh-cw" onPress={onRetry} />}
      {kind !== "offline" && version > 0 && (
        <Button
          label={`Open version ${version}`}
          onPress={() => router.replace(routes.pdf({ ...wanted, version }))}
        />
      )}
    </Notice>
  );
}
