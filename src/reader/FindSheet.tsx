import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Banner } from "../components/Banner";
import { Card } from "../components/Card";
import { SearchField } from "../components/SearchField";
import { Sheet } from "../components/Sheet";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import type { CachedPdf } from "../db/repositories/cachedPdfs";
import { countOf } from "../model/wording";
import { fonts, space } from "../styles/tokens";
import { findInPages } from "./findInPages";
import { usePageTexts } from "./usePageTexts";

const PAGES_LISTED = 100;

type Props = { open: boolean; pdf: CachedPdf; onChoose(page: number): void; onClose(): void };

export function FindSheet({ open, pdf, onChoose, onClose }: Props): ReactElement {
  const [query, setQuery] = useState("");
  const settledQuery = useDeferredValue(query);
  return (
    <Sheet
      open={open}
      title="Find in paper"
      onClose={onClose}
      footer={
        <SearchField autoFocus label="Word or phrase" value={query} onChangeText={setQuery} />
      }
    >
      <Matches pdf={pdf} query={settledQuery} onChoose={onChoose} />
    </Sheet>
  );
}

function Matches({
  pdf,
  query,
  onChoose,
}: Pick<Props, "pdf" | "onChoose"> & { query: string }): ReactElement {
  const { texts, whole, error } = usePageTexts(pdf);
  const matches = findInPages(texts, query, PAGES_LISTED);
  return (
    <>
      {error && <Banner tone="danger" text={error.message} />}
      {!whole && !error && (
        <Banner busy text={`Reading page ${texts.length + 1} of ${pdf.pageCount}…`} />
      )}
      {whole && matches.length === 0 && query.trim() !== "" && (
        <Banner icon="search" text="No page has these words" />
      )}
      <Card>
        {matches.map(({ page, count, before, match, after }) => (
          <Tappable key={page} style={styles.match} onPress={() => onChoose(page)}>
            <Text
              variant="fact"
              tone="muted"
            >{`Page ${page} · ${countOf(count, "match", "matches")}`}</Text>
            <Text variant="label" tone="second">
              …{before}
              <Text variant="label" style={styles.found}>
                {match}
              </Text>
              {after}…
            </Text>
          </Tappable>
        ))}
      </Card>
      {matches.length === PAGES_LISTED && (
        <Banner text={`These are the first ${PAGES_LISTED} pages. Type more to narrow them.`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  match: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  found: { fontFamily: fonts.medium, textDecorationLine: "underline" },
});
