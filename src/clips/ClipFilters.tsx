import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Chip, ChipRow } from "../components/Chip";
import { PaperRow } from "../components/PaperRow";
import { SearchField } from "../components/SearchField";
import { Sheet } from "../components/Sheet";
import { surfaces } from "../components/surfaces";
import { type ClipFilter, listClippedPapers } from "../db/repositories/clipCards";
import { useStored } from "../hooks/useStored";
import { BundleRow } from "../library/BundleRow";
import { useBundles } from "../library/useBundles";
import { factLine } from "../model/wording";
import { space } from "../styles/tokens";

export const NO_FILTER: ClipFilter = { query: "", arxivId: null, bundleId: null };
const PAPERS_AT_A_TIME = 40;

type Props = { filter: ClipFilter; total: number; onChange(filter: ClipFilter): void };

export function ClipFilters({ filter, total, onChange }: Props): ReactElement {
  const [sheet, setSheet] = useState<"paper" | "bundle" | null>(null);

  const bundles = useBundles() ?? [];
  const bundleName = bundles.find(({ id }) => id === filter.bundleId)?.name;

  function narrow(change: Partial<ClipFilter>): void {
    setSheet(null);
    onChange({ ...NO_FILTER, query: filter.query, ...change });
  }

  return (
    <View style={[surfaces.column, { gap: space.xs, paddingBottom: space.xs }]}>
      <SearchField
        label="Search notes and pages"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ChipRow>
        <Chip
          label={`All ${total}`}
          chosen={!filter.arxivId && !filter.bundleId}
          onPress={() => onChange(NO_FILTER)}
        />
        <Chip
          label={filter.arxivId ?? "Paper"}
          aria-label={factLine("Filter by paper", filter.arxivId)}
          opensMenu
          chosen={filter.arxivId !== null}
          onPress={() => setSheet("paper")}
        />
        <Chip
          label={bundleName ?? "Bundle"}
          aria-label={factLine("Filter by bundle", bundleName)}
          opensMenu
          chosen={filter.bundleId !== null}
          onPress={() => setSheet("bundle")}
        />
      </ChipRow>
      <Sheet open={sheet === "bundle"} title="Filter by bundle" onClose={() => setSheet(null)}>
        {bundles.length === 0 && (
          <Banner text="You have no bundles yet. Make one in the Library." />
        )}
        <Card>
          {bundles.map((bundle) => (
            <BundleRow
              key={bundle.id}
              bundle={bundle}
              onPress={() => narrow({ bundleId: bundle.id })}
            />
          ))}
        </Card>
      </Sheet>
      <Sheet open={sheet === "paper"} title="Filter by paper" onClose={() => setSheet(null)}>
        <ClippedPapers onChoose={(arxivId) => narrow({ arxivId })} />
      </Sheet>
    </View>
  );
}

function ClippedPapers({ onChoose }: { onChoose(arxivId: string): void }): ReactElement {
  const papers =
    useStored({ key: ["clipped-papers"], tables: ["clips"], read: listClippedPapers }) ?? [];
  const [shown, setShown] = useState(PAPERS_AT_A_TIME);
  return (
    <>
      <Card>
        {papers.slice(0, shown).map(({ arxivId, title, byline }) => (
          <PaperRow key={arxivId} title={title} byline={byline} onPress={() => onChoose(arxivId)} />
        ))}
      </Card>
      {papers.length > shown && (
        <Button label="Show more" onPress={() => setShown(shown + PAPERS_AT_A_TIME)} />
      )}
    </>
  );
}
