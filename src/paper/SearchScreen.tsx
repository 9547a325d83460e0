import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Card, CardHeading } from "../components/Card";
import { ListRow } from "../components/ListRow";
import { Notice } from "../components/Notice";
import { PaperRow } from "../components/PaperRow";
import { Screen, ScreenScroll } from "../components/Screen";
import { SearchField } from "../components/SearchField";
import { surfaces } from "../components/surfaces";
import { Text } from "../components/Text";
import { TopBar } from "../components/TopBar";
import { saveCompletePapers, searchStoredPapers } from "../db/repositories/papers";
import { goBack } from "../hooks/goBack";
import { useAction } from "../hooks/useAction";
import { useRetryNotice } from "../hooks/useRetryNotice";
import { useRuntime } from "../hooks/useRuntime";
import { useStored } from "../hooks/useStored";
import { findArxivIds, type PaperRef, versionedId } from "../model/arxivId";
import { messageOf } from "../model/failure";
import type { Paper, PaperSummary } from "../model/paper";
import { routes } from "../model/routes";
import { foldAuthors } from "../model/wording";
import { searchApi } from "../remote/arxiv/api";

/** Few at first, so that arXiv's results stay in reach below them. */
const FIRST_SHOWN = 3;
const MORE_SHOWN = 25;

const openPaper = ({ arxivId, version }: PaperRef): void =>
  router.navigate(routes.paper(arxivId, version));

export function SearchScreen(): ReactElement {
  const [text, setText] = useState("");
  const [asked, setAsked] = useState<string | null>(null);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const query = text.trim();
  const named = findArxivIds(query);
  const searching = query !== "" && named.length === 0;
  const stored = useStored({
    key: ["paper-search", query, shown],
    tables: ["papers"],
    read: (sql) => searchStoredPapers(sql, query, shown + 1),
    keepPrevious: true,
    enabled: searching,
  });

  function submit(): void {
    if (named[0] && named.length === 1) openPaper(named[0]);
    else setAsked(query);
  }

  return (
    <Screen>
      <TopBar title="Search" onBack={goBack} />
      <View style={surfaces.column}>
        <SearchField
          autoFocus
          label="Search title, author or ID"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
      </View>
      <ScreenScroll>
        {query === "" && (
          <Notice
            icon="link"
            title="Find or open a paper"
            detail="Paste any arXiv ID or link, or type words from a title or an author’s name."
          />
        )}
        <Card>
          {named.map((paper) => (
            <ListRow
              key={versionedId(paper)}
              icon="file-text"
              title={`Open ${versionedId(paper)}`}
              onPress={() => openPaper(paper)}
            />
          ))}
        </Card>
        {searching && stored && (
          <>
            <CardHeading>On this device</CardHeading>
            {stored.length === 0 ? (
              <Banner icon="inbox" text="No stored paper matches" />
            ) : (
              <Card>
                {stored.slice(0, shown).map((paper) => (
                  <Result
                    key={paper.arxivId}
                    paper={paper}
                    onPress={() => openPaper({ ...paper, version: null })}
                  />
                ))}
              </Card>
            )}
            {stored.length > shown && (
              <Button label="Show more" onPress={() => setShown(shown + MORE_SHOWN)} />
            )}
            {asked === query ? (
              <ArxivResults query={query} />
            ) : (
              <Button kind="primary" icon="globe" label="Search arXiv" onPress={submit} />
            )}
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}

function ArxivResults({ query }: { query: string }): ReactElement {
  const { db, remote, clock } = useRuntime();
  const retryNotice = useRetryNotice("export.arxiv.org");
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["arxiv-search", query],
    queryFn: ({ signal }) => searchApi(remote, query, { urgency: "tapped", signal }),
  });
  const open = useAction(async (paper: Paper) => {
    await saveCompletePapers(db, [paper], clock.now());
    openPaper({ ...paper, version: null });
  });
  return (
    <>
      <CardHeading>On arXiv</CardHeading>
      {isFetching && <Banner busy text={retryNotice ?? "Searching arXiv…"} />}
      {error && (
        <Banner tone="danger" text={messageOf(error)} action={{ label: "Retry", run: refetch }} />
      )}
      {data?.length === 0 && <Banner icon="inbox" text="arXiv found nothing. Try fewer words." />}
      <Card>
        {data?.map((paper) => (
          <Result
            key={paper.arxivId}
            paper={{ ...paper, byline: foldAuthors(paper.authors) }}
            onPress={() => open.run(paper)}
          />
        ))}
      </Card>
    </>
  );
}

function Result({ paper, onPress }: { paper: PaperSummary; onPress(): void }): ReactElement {
  return (
    <PaperRow testID="search-result" title={paper.title} byline={paper.byline} onPress={onPress}>
      <Text variant="smallFact" tone="muted">
        {paper.arxivId}
      </Text>
    </PaperRow>
  );
}
