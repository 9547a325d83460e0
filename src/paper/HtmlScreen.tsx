import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "../components/Button";
import { FailureNotice, Notice } from "../components/Notice";
import { Screen } from "../components/Screen";
import { TopBar } from "../components/TopBar";
import { goBack } from "../hooks/goBack";
import { useOpenLink } from "../hooks/useOpenLink";
import { useRetryNotice } from "../hooks/useRetryNotice";
import { useRuntime } from "../hooks/useRuntime";
import { type PaperRef, versionedId } from "../model/arxivId";
import { isFailure, messageOf } from "../model/failure";
import { routes } from "../model/routes";
import { fetchHtmlPaper } from "../remote/arxiv/htmlPaper";
import { linkTarget } from "./linkTarget";

export function HtmlScreen({ wanted }: { wanted: PaperRef }): ReactElement {
  const { remote, WebPage } = useRuntime();
  const openLink = useOpenLink();
  const retryNotice = useRetryNotice("arxiv.org");
  // A refusal is not kept, so a missing HTML version is asked for again at the next visit.
  const { data, error, refetch } = useQuery({
    queryKey: ["paper-html", wanted],
    queryFn: ({ signal }) => fetchHtmlPaper(remote, wanted, { urgency: "tapped", signal }),
  });

  function mayNavigate(url: string, embedded?: boolean): boolean {
    const target = linkTarget(url, embedded);
    if (target === "browser") openLink(url);
    return target === "reader";
  }

  function body(): ReactElement {
    if (data) return <WebPage title="HTML version" {...data} mayNavigate={mayNavigate} />;
    if (!error) return <Notice busy title="Loading the HTML version…" detail={retryNotice} />;
    if (isFailure(error, "withdrawn"))
      return <Notice icon="alert-triangle" title="Withdrawn" detail={messageOf(error)} />;
    if (!isFailure(error, "no-html", "unavailable"))
      return <FailureNotice title="The page could not be loaded" error={error} onRetry={refetch} />;
    return (
      <Notice icon="file-text" title="No HTML version" detail={messageOf(error)}>
        <Button
          kind="primary"
          label="Open PDF"
          onPress={() => router.replace(routes.pdf(wanted))}
        />
      </Notice>
    );
  }

  return (
    <Screen>
      <TopBar title={versionedId(wanted)} onBack={goBack} />
      {body()}
    </Screen>
  );
}
