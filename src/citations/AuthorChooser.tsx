import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";

import { addWithinPlan } from "../billing/subscription";
import { Banner } from "../components/Banner";
import { Card } from "../components/Card";
import { Icon } from "../components/Icon";
import { ListRow } from "../components/ListRow";
import { SearchField } from "../components/SearchField";
import { Text } from "../components/Text";
import { trackAuthor } from "../db/repositories/authors";
import { useAction } from "../hooks/useAction";
import { useRetryNotice } from "../hooks/useRetryNotice";
import { useRuntime } from "../hooks/useRuntime";
import type { Author, TrackingKind } from "../model/citations";
import { factLine } from "../model/wording";
import { searchAuthors } from "../remote/inspire/authors";
import { citationRefresh } from "./citationRefresh";

const TYPING_PAUSE_MS = 600;

type Props = { kind: TrackingKind; name?: string; onDone(): void };

/** Finds INSPIRE's authors for a name or identifier. The user always chooses, since namesakes are common. */
export function AuthorChooser({ kind, name = "", onDone }: Props): ReactElement {
  const runtime = useRuntime();
  const { db, remote, clock, toasts } = runtime;
  const [typed, setTyped] = useState(name);
  const [asked, setAsked] = useState(name);
  const retryNotice = useRetryNotice("inspirehep.net");
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["author-search", asked],
    queryFn: ({ signal }) => searchAuthors(remote, asked, { urgency: "tapped", signal }),
    enabled: asked.trim() !== "",
  });

  useEffect(() => {
    const timer = setTimeout(() => setAsked(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const choose = useAction(async (author: Author) => {
    const added = await addWithinPlan(runtime, (subscribed) =>
      trackAuthor(db, author, kind, subscribed, clock.now()),
    );
    onDone();
    if (!added) return;
    toasts.show(`${kind === "watch" ? "Watching" : "Tracking"} ${author.name}`);
    citationRefresh(runtime).refresh().catch(toasts.showError);
  });

  return (
    <>
      <SearchField
        autoFocus={name === ""}
        label="Name or INSPIRE identifier"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => setAsked(typed)}
      />
      <Text variant="label" tone="muted">
        {data?.length
          ? "Choose by institution. Names are matched loosely."
          : "A record id, BAI, INSPIRE ID, ORCID or profile link works too."}
      </Text>
      {isFetching && <Banner busy text={retryNotice ?? "Searching INSPIRE…"} />}
      {error && (
        <Banner tone="danger" text={error.message} action={{ label: "Retry", run: refetch }} />
      )}
      {data?.length === 0 && <Banner icon="search" text="INSPIRE has no such author" />}
      <Card>
        {data?.map((author) => (
          <ListRow
            key={author.inspireId}
            testID="author-choice"
            title={author.name}
            detail={factLine(author.institution ?? "No institution listed", author.bai)}
            trailing={<Icon name="plus" />}
            onPress={() => choose.run(author)}
          />
        ))}
      </Card>
    </>
  );
}
