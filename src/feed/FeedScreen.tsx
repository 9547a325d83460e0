import { FlashList } from "@shopify/flash-list";
import { useQueries } from "@tanstack/react-query";
import { Redirect, router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { CardHeading } from "../components/Card";
import { IconButton } from "../components/IconButton";
import { Notice } from "../components/Notice";
import { FootSpace, Screen } from "../components/Screen";
import { surfaces } from "../components/surfaces";
import { TopBar } from "../components/TopBar";
import { findNewestListing, saveListing } from "../db/repositories/listings";
import { useRuntime } from "../hooks/useRuntime";
import { useSetting } from "../hooks/useSetting";
import { useStored } from "../hooks/useStored";
import { formatDay } from "../model/day";
import { messageOf } from "../model/failure";
import { factLine } from "../model/wording";
import { fetchNewestListing } from "../remote/arxiv/listings";
import { FeedRow } from "./FeedRow";
import { ONBOARDED } from "./onboarding";
import { useFollowedSubjects } from "./useFollowedSubjects";

export function FeedScreen(): ReactElement {
  const { db, remote, clock } = useRuntime();
  const [onboarded] = useSetting(ONBOARDED);
  const followed = useFollowedSubjects();
  const subjects = followed.data ?? [];
  const listings = useStored({
    key: ["newest-listings", subjects],
    tables: ["listings"],
    read: (sql) => Promise.all(subjects.map((subject) => findNewestListing(sql, subject))),
  });
  const fetches = useQueries({
    queries: subjects.map((subject) => ({
      queryKey: ["listing-fetch", subject],
      queryFn: async () =>
        saveListing(db, await fetchNewestListing(remote, subject), clock.now()).then(() => subject),
    })),
  });
  const failed = fetches.find(({ isError }) => isError);
  const rows = (listings.data ?? []).flatMap(
    (listing) => listing?.entries.map((entry) => ({ listing, entry })) ?? [],
  );

  if (followed.data?.length === 0) {
    if (onboarded === false) return <Redirect href="/subjects" />;
    return (
      <Screen>
        <Notice icon="list" title="Pick subjects to fill your feed">
          <Button label="Pick subjects" kind="primary" onPress={() => router.push("/subjects")} />
        </Notice>
      </Screen>
    );
  }
  return (
    <Screen>
      <TopBar title="Feed">
        <IconButton icon="edit-2" label="Subjects" onPress={() => router.push("/subjects")} />
      </TopBar>
      <View style={surfaces.column}>
        {fetches.some(({ isFetching }) => isFetching) && <Banner busy text="Checking arXiv…" />}
        {failed && (
          <Banner
            tone="danger"
            text={messageOf(failed.error)}
            action={{ label: "Retry", run: failed.refetch }}
          />
        )}
      </View>
      <FlashList
        data={rows}
        keyExtractor={({ listing, entry }) => `${listing.subject}:${entry.index}`}
        ListFooterComponent={FootSpace}
        renderItem={({ item: { listing, entry } }) => (
          <View style={surfaces.column}>
            {entry.index === 1 && (
              <CardHeading>{factLine(listing.subject, formatDay(listing.day))}</CardHeading>
            )}
            <View
              style={surfaces.cardSlice(entry.index === 1, entry.index === listing.entries.length)}
            >
              <FeedRow subject={listing.subject} entry={entry} />
            </View>
          </View>
        )}
      />
    </Screen>
  );
}
