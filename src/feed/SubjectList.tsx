import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { CardHeading } from "../components/Card";
import { CheckMark } from "../components/CheckMark";
import { ListRow } from "../components/ListRow";
import { Notice } from "../components/Notice";
import { FootSpace } from "../components/Screen";
import { surfaces } from "../components/surfaces";
import { searchArchives } from "../model/subjects";

type Props = { query: string; chosen: string[]; onToggle(code: string): void };

export function SubjectList({ query, chosen, onToggle }: Props): ReactElement {
  const rows = searchArchives(query).flatMap(({ name: archive, subjects }) =>
    subjects.map((subject, place) => ({
      ...subject,
      archive,
      first: place === 0,
      last: place === subjects.length - 1,
    })),
  );
  if (rows.length === 0)
    return (
      <Notice
        icon="search"
        title="No subject matches"
        detail="Try a code such as hep-th, or a word from its name."
      />
    );

  return (
    <FlashList
      key={query}
      data={rows}
      keyExtractor={({ code }) => code}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListFooterComponent={FootSpace}
      renderItem={({ item: { code, name, archive, first, last } }) => {
        const checked = chosen.includes(code);
        return (
          <View style={[surfaces.column, styles.item]}>
            {first && <CardHeading>{archive}</CardHeading>}
            <View style={surfaces.cardSlice(first, last)}>
              <ListRow
                testID={`subject:${code}`}
                role="checkbox"
                aria-checked={checked}
                title={code}
                detail={name === archive ? null : name}
                aria-label={`${code}, ${name}`}
                trailing={<CheckMark checked={checked} />}
                onPress={() => onToggle(code)}
              />
            </View>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: 6 },
});
