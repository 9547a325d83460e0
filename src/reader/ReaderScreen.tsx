import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { ClipPageBar } from "../clips/ClipPageBar";
import { FailureNotice, Notice } from "../components/Notice";
import { Screen } from "../components/Screen";
import { surfaces } from "../components/surfaces";
import { Text } from "../components/Text";
import { TopBar } from "../components/TopBar";
import type { CachedPdf } from "../db/repositories/cachedPdfs";
import { goBack } from "../hooks/goBack";
import { useRuntime } from "../hooks/useRuntime";
import type { PaperRef } from "../model/arxivId";
import { capturePage } from "./capturePage";
import { obtainPdf } from "./obtainPdf";
import { pdfRenderer } from "./pdfRenderer";

export function ReaderScreen({
  wanted,
  startPage,
}: {
  wanted: PaperRef;
  startPage: number | null;
}): ReactElement {
  const runtime = useRuntime();
  const [page, setPage] = useState(startPage ?? 1);
  const { data, error, refetch } = useQuery({
    queryKey: ["pdf", wanted],
    queryFn: async ({ signal }) => {
      const file = await obtainPdf(runtime, wanted, { urgency: "tapped", signal });
      return { file, ...(await pdfRenderer(runtime).ask({ kind: "describe", file })) };
    },
  });
  return (
    <Screen>
      <TopBar onBack={goBack}>
        {data && (
          <Text variant="fact">{`${page} / ${data.pageCount} · v${data.file.version}`}</Text>
        )}
      </TopBar>
      {error && (
        <FailureNotice title="The paper could not be opened" error={error} onRetry={refetch} />
      )}
      {!data && !error && <Notice busy title="Downloading…" />}
      {data && (
        <>
          <View style={surfaces.fill}>
            <runtime.Pager
              swipeEnabled
              index={page - 1}
              onIndexChange={(index) => setPage(index + 1)}
            >
              {Array.from({ length: data.pageCount }, (_, index) => (
                <View key={index} style={surfaces.fill}>
                  {Math.abs(index + 1 - page) <= 1 && <PdfPage file={data.file} page={index + 1} />}
                </View>
              ))}
            </runtime.Pager>
          </View>
          <ClipPageBar
            page={{ arxivId: data.file.arxivId, version: data.file.version, pageNumber: page }}
            capture={() => capturePage(runtime, data.file, page)}
          />
        </>
      )}
    </Screen>
  );
}

function PdfPage({ file, page }: { file: CachedPdf; page: number }): ReactElement | null {
  const runtime = useRuntime();
  const { data } = useQuery({
    queryKey: ["pdf-page", file.path, page],
    queryFn: () =>
      pdfRenderer(runtime).ask({ kind: "draw", file, page, pixelWidth: 1200, quality: 0.85 }),
    gcTime: 0,
  });
  if (!data) return null;
  return (
    <View testID={`pdf-page:${page}`} style={surfaces.fill}>
      <Image
        source={data.uri}
        accessibilityLabel={`Page ${page}`}
        contentFit="contain"
        style={{ flex: 1 }}
      />
    </View>
  );
}
