import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip, ChipRow } from "../components/Chip";
import { IconButton } from "../components/IconButton";
import { SearchField } from "../components/SearchField";
import type { EntryKind } from "../model/listing";
import { toggled } from "../model/lists";
import { space } from "../styles/tokens";
import type { FeedView } from "./feedItems";

const HIDEABLE: [EntryKind, string][] = [
  ["cross", "Cross-lists"],
  ["replacement", "Replacements"],
];

type Props = {
  view: FeedView;
  /** The subject at the top of the list. */
  subject?: string;
  onJump(subject: string): void;
  onQueryChange(query: string): void;
  onHiddenKindsChange(kinds: EntryKind[]): void;
  onRefresh(): void;
};

export function FeedFilters({
  view: { subjects, hiddenKinds, query },
  subject,
  onJump,
  onQueryChange,
  onHiddenKindsChange,
  onRefresh,
}: Props): ReactElement {
  const [open, setOpen] = useState(false);

  function toggle(): void {
    onQueryChange("");
    setOpen(!open);
  }

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.subjects}>
          <ChipRow>
            {subjects.map((code) => (
              <Chip
                key={code}
                label={code}
                chosen={code === subject}
                onPress={() => onJump(code)}
              />
            ))}
            <Chip
              label="Edit"
              aria-label="Edit subjects"
              icon="edit-2"
              onPress={() => router.push("/subjects")}
            />
          </ChipRow>
        </View>
        <IconButton icon="refresh-cw" label="Refresh" look="bare" onPress={onRefresh} />
        <IconButton
          icon="filter"
          label="Filter"
          aria-expanded={open}
          look={open || hiddenKinds.length > 0 ? "chosen" : "bare"}
          onPress={toggle}
        />
      </View>
      {open && (
        <View>
          <SearchField
            label="Filter by words, author or number"
            value={query}
            onChangeText={onQueryChange}
          />
          <ChipRow>
            {HIDEABLE.map(([kind, label]) => {
              const shown = !hiddenKinds.includes(kind);

              return (
                <Chip
                  key={kind}
                  role="checkbox"
                  aria-checked={shown}
                  label={label}
                  icon={shown ? "check" : "eye-off"}
                  chosen={shown}
                  onPress={() => onHiddenKindsChange(toggled(hiddenKinds, kind))}
                />
              );
            })}
          </ChipRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center" },
  subjects: { flex: 1, marginRight: space.lg },
});
