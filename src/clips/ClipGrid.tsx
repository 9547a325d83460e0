import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Notice } from "../components/Notice";
import { FootSpace } from "../components/Screen";
import { type ClipFilter, listClipCards } from "../db/repositories/clipCards";
import { usePageFrame } from "../hooks/usePageFrame";
import { useStored } from "../hooks/useStored";
import { size, space } from "../styles/tokens";
import { CARD_GAP, ClipCard } from "./ClipCard";

/** The grid opens on a few screens of clips, and reads several times more each time its end comes near. */
const FIRST_READ = 24;
const GROWTH = 8;
const WIDEST_CARD = 210;

type Props = { filter: ClipFilter; chosen: string[] | null; onPress(id: string): void };

export function ClipGrid({ filter, chosen, onPress }: Props): ReactElement {
  const [reach, setReach] = useState({ filter, limit: FIRST_READ });
  const limit = reach.filter === filter ? reach.limit : FIRST_READ;
  const found = useStored({
    key: ["clip-cards", filter, limit],
    tables: ["clips", "papers", "bundle_items", "bundles"],
    read: async (sql) => ({
      filterKey: JSON.stringify(filter),
      clips: await listClipCards(sql, filter, limit),
    }),
    keepPrevious: true,
  });
  const width = Math.min(usePageFrame(0).width - 2 * space.lg, size.column) + CARD_GAP;
  const columns = Math.ceil(width / (WIDEST_CARD + CARD_GAP));

  if (found?.clips.length === 0)
    return (
      <Notice icon="search" title="No clip matches" detail="Try fewer words, or show all clips." />
    );
  return (
    <View style={{ flex: 1, width, alignSelf: "center" }}>
      <FlashList
        key={`${columns}:${found?.filterKey}`}
        data={found?.clips}
        numColumns={columns}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListFooterComponent={FootSpace}
        onEndReachedThreshold={2}
        onEndReached={() =>
          found?.clips.length === limit && setReach({ filter, limit: limit * GROWTH })
        }
        renderItem={({ item }) => (
          <ClipCard
            clip={item}
            width={width / columns - CARD_GAP}
            rank={chosen ? chosen.indexOf(item.id) + 1 : undefined}
            onPress={() => onPress(item.id)}
          />
        )}
      />
    </View>
  );
}
