import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { Banner } from "../components/Banner";
import { type CachedPdf, findCachedPdf } from "../db/repositories/cachedPdfs";
import { findPageText } from "../db/repositories/clips";
import { useRuntime } from "../hooks/useRuntime";
import { useStored } from "../hooks/useStored";
import type { PaperRef } from "../model/arxivId";
import type { Clip } from "../model/clip";
import type { Paper } from "../model/paper";
import { routes } from "../model/routes";
import { obtainPdf } from "../reader/obtainPdf";
import { usePageTexts } from "../reader/usePageTexts";
import { bestMatchingPage } from "./bestMatchingPage";

/** What has become of the paper since the clip was made, if anything. */
export function VersionBanner({
  clip,
  paper: { arxivId, version, withdrawn },
}: {
  clip: Clip;
  paper: Paper;
}): ReactElement | null {
  if (withdrawn)
    return <Banner icon="alert-triangle" tone="danger" text={`Withdrawn at version ${version}`} />;
  return (version ?? 0) > clip.version ? (
    <NewerVersion clip={clip} newer={{ arxivId, version }} />
  ) : null;
}

function NewerVersion({ clip, newer }: { clip: Clip; newer: PaperRef }): ReactElement {
  const runtime = useRuntime();
  const [asked, setAsked] = useState(false);
  const cached = useStored({
    key: ["cached-pdf", newer],
    tables: ["cached_pdfs"],
    read: (sql) => findCachedPdf(sql, newer),
  });
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["newer-pdf", newer],
    queryFn: ({ signal }) => obtainPdf(runtime, newer, { urgency: "tapped", signal }),
    enabled: asked || Boolean(cached),
    gcTime: 0,
  });
  if (data) return <MatchingPage clip={clip} pdf={data} />;
  if (isFetching) return <Banner busy text={`Getting version ${newer.version}…`} />;
  if (error)
    return (
      <Banner
        tone="danger"
        text={`Version ${newer.version} is out. ${error.message}`}
        action={{ label: "Retry", run: refetch }}
      />
    );
  return (
    <Banner
      icon="git-commit"
      text={`Version ${newer.version} is out`}
      action={{ label: "Find this page", run: () => setAsked(true) }}
    />
  );
}

function MatchingPage({ clip, pdf }: { clip: Clip; pdf: CachedPdf }): ReactElement {
  const { texts, whole, error } = usePageTexts(pdf);
  const clippedText = useStored({
    key: ["clip-text", clip.id],
    tables: [],
    read: (sql) => findPageText(sql, clip.id),
  });
  if (error) return <Banner tone="danger" text={error.message} />;
  if (!whole || clippedText === undefined)
    return <Banner busy text={`Comparing page ${texts.length} of ${pdf.pageCount}…`} />;
  const page = bestMatchingPage(clippedText, texts);
  if (!page)
    return (
      <Banner
        icon="git-commit"
        text={`No page of version ${pdf.version} matches this one`}
        action={{ label: "Open", run: () => router.push(routes.pdf(pdf)) }}
      />
    );
  return (
    <Banner
      icon="git-commit"
      text={`Now page ${page} of version ${pdf.version}`}
      action={{ label: "Open", run: () => router.push(routes.pdf(pdf, page)) }}
    />
  );
}
