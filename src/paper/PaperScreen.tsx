import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";

import { Banner } from "../components/Banner";
import { BottomBar } from "../components/BottomBar";
import { Button } from "../components/Button";
import { IconButton } from "../components/IconButton";
import { MathText } from "../components/MathText";
import { FailureNotice, Notice } from "../components/Notice";
import { Screen, ScreenScroll } from "../components/Screen";
import { Text } from "../components/Text";
import { TopBar } from "../components/TopBar";
import { listLatestNumbers } from "../db/repositories/listings";
import { markOpened } from "../db/repositories/papers";
import { goBack } from "../hooks/goBack";
import { useRetryNotice } from "../hooks/useRetryNotice";
import { useRuntime } from "../hooks/useRuntime";
import { useStored } from "../hooks/useStored";
import { SaveButtons } from "../library/SaveButtons";
import { type PaperRef, versionedId } from "../model/arxivId";
import { formatDay } from "../model/day";
import { formatListingNumber } from "../model/listing";
import type { Paper } from "../model/paper";
import { routes } from "../model/routes";
import { factLine } from "../model/wording";
import { ReaderHeadStart } from "../reader/ReaderHeadStart";
import { AuthorList } from "./AuthorList";
import { fetchPaper } from "./completePaper";
import { CopySheet } from "./CopySheet";
import { PaperFacts } from "./PaperFacts";
import { useLatestPaper } from "./useLatestPaper";

export function PaperScreen({ wanted }: { wanted: PaperRef }): ReactElement {
  const { remote } = useRuntime();
  const { paper: latest, completion } = useLatestPaper(wanted.arxivId);
  const retryNotice = useRetryNotice("export.arxiv.org");
  const isOtherVersion = Boolean(latest && wanted.version && wanted.version !== latest.version);
  const other = useQuery({
    queryKey: ["paper-version", wanted],
    queryFn: ({ signal }) => fetchPaper(remote, wanted, { urgency: "tapped", signal }),
    enabled: isOtherVersion,
  });

  // Until an earlier version's own details arrive, the latest one's stand in for them.
  const isKnownToExist = (wanted.version ?? 0) <= (latest?.version ?? 0);
  if (latest && (isKnownToExist || other.data)) {
    const own = other.data?.version === wanted.version ? other.data : null;
    const paper = isOtherVersion
      ? (own ?? { ...latest, version: wanted.version, updatedAt: null, comments: null })
      : latest;
    return <PaperDetail paper={paper} latest={latest} wanted={wanted} />;
  }

  const request = latest ? other : completion;
  return (
    <Screen>
      <TopBar onBack={goBack} />
      {latest !== undefined && request.isError && (
        <FailureNotice
          title="This paper could not be opened"
          error={request.error}
          onRetry={request.refetch}
        />
      )}
      {latest !== undefined && !request.isError && (
        <Notice busy title={`Looking up ${versionedId(wanted)}…`} detail={retryNotice} />
      )}
    </Screen>
  );
}

function PaperDetail({
  paper,
  latest,
  wanted,
}: {
  paper: Paper;
  latest: Paper;
  wanted: PaperRef;
}): ReactElement {
  const { arxivId } = paper;
  const { db, toasts } = useRuntime();
  const [copying, setCopying] = useState(false);
  const numbers = useStored({
    key: ["paper-numbers", arxivId],
    tables: ["listings"],
    read: (sql) => listLatestNumbers(sql, arxivId),
  });
  const isLatest = paper.version === latest.version;
  const previousVersion = (latest.version ?? 1) - 1;

  useEffect(() => {
    markOpened(db, arxivId).catch(toasts.showError);
  }, [db, toasts, arxivId]);

  return (
    <Screen>
      <TopBar onBack={goBack}>
        <SaveButtons arxivId={arxivId} />
        <IconButton icon="copy" label="Copy" onPress={() => setCopying(true)} />
      </TopBar>
      <ScreenScroll>
        <Text variant="fact" tone="muted">
          {numbers?.[0]
            ? factLine(...numbers.map(formatListingNumber), formatDay(numbers[0].day))
            : paper.primaryCategory}
        </Text>
        <MathText selectable role="heading" variant="headline" source={paper.title} />
        <AuthorList authors={paper.authors} />
        {latest.withdrawn && (
          <Banner
            icon="alert-triangle"
            tone="danger"
            text={isLatest ? "Withdrawn" : `Withdrawn at version ${latest.version}`}
            action={
              isLatest
                ? {
                    label: `Open version ${previousVersion}`,
                    run: () => router.push(routes.paper(arxivId, previousVersion)),
                  }
                : undefined
            }
          />
        )}
        {!isLatest && !latest.withdrawn && (
          <Banner
            text={`This is version ${paper.version} of ${latest.version}`}
            action={{ label: "Open latest", run: () => router.replace(routes.paper(arxivId)) }}
          />
        )}
        <MathText selectable source={paper.abstract} />
        <PaperFacts paper={paper} />
      </ScreenScroll>
      <BottomBar fades>
        <Button floating label="Read HTML" onPress={() => router.navigate(routes.html(wanted))} />
        <Button
          floating
          kind="primary"
          label="Read PDF"
          onPress={() => router.navigate(routes.pdf(wanted))}
        />
      </BottomBar>
      <ReaderHeadStart wanted={wanted} />
      <CopySheet paper={paper} wanted={wanted} open={copying} onClose={() => setCopying(false)} />
    </Screen>
  );
}
