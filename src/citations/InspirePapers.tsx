import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ListRow } from "../components/ListRow";
import { PaperRow } from "../components/PaperRow";
import { surfaces } from "../components/surfaces";
import { Text } from "../components/Text";
import { useOpenLink } from "../hooks/useOpenLink";
import type { InspirePaper } from "../model/citations";
import { routes } from "../model/routes";
import { countOf, formatCount } from "../model/wording";
import { space } from "../styles/tokens";

const FIRST_SHOWN = 3;
const MORE_SHOWN = 25;

export function InspirePapers({
  noun,
  papers,
}: {
  noun: string;
  papers: InspirePaper[];
}): ReactElement {
  const openLink = useOpenLink();
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <View style={surfaces.cardSlice(false, false)}>
      <Text variant="fact" tone="muted" style={styles.heading}>
        {papers.length > 0 ? countOf(papers.length, noun) : `No ${noun}s`}
      </Text>
      {papers.slice(0, shown).map(({ recid, title, byline, arxivId }) => (
        <PaperRow
          key={recid}
          testID="inspire-paper"
          title={title}
          byline={byline}
          style={styles.paper}
          onPress={() =>
            arxivId
              ? router.navigate(routes.paper(arxivId))
              : openLink(`https://inspirehep.net/literature/${encodeURIComponent(recid)}`)
          }
        >
          <Text variant="smallFact" tone="muted">
            {arxivId ?? "Opens on INSPIRE"}
          </Text>
        </PaperRow>
      ))}
      {papers.length > shown && (
        <ListRow
          icon="chevron-down"
          title={`${formatCount(papers.length - shown)} more`}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingVertical: space.md },
  paper: { paddingTop: space.xs },
});
