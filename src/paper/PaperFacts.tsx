import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MathText } from "../components/MathText";
import { surfaces } from "../components/surfaces";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { useOpenLink } from "../hooks/useOpenLink";
import { versionedId } from "../model/arxivId";
import { formatDay, utcDay } from "../model/day";
import type { Paper } from "../model/paper";
import { size, space } from "../styles/tokens";

export function PaperFacts({ paper }: { paper: Paper }): ReactElement {
  const openLink = useOpenLink();
  const { version, submittedAt, updatedAt, comments, journalRef, doi } = paper;
  const mono = (text: string): ReactElement => (
    <Text selectable variant="fact">
      {text}
    </Text>
  );
  return (
    <View style={[surfaces.card, styles.card]}>
      <Fact name="arXiv">{mono(versionedId(paper))}</Fact>
      <Fact name="Subjects">{mono(paper.categories.join(" "))}</Fact>
      {submittedAt !== null && <Fact name="Submitted">{mono(formatDay(utcDay(submittedAt)))}</Fact>}
      {updatedAt !== null && version !== 1 && (
        <Fact name={`Version ${version}`}>{mono(formatDay(utcDay(updatedAt)))}</Fact>
      )}
      {comments !== null && (
        <Fact name="Comments">
          <MathText selectable variant="label" source={comments} />
        </Fact>
      )}
      {journalRef !== null && (
        <Fact name="Journal">
          <MathText selectable variant="label" source={journalRef} />
        </Fact>
      )}
      {doi?.split(" ").map((one) => (
        <Fact key={one} name="DOI">
          <Tappable
            role="link"
            style={styles.link}
            onPress={() => openLink(`https://doi.org/${encodeURIComponent(one)}`)}
          >
            <Text variant="fact" tone="info">
              {one}
            </Text>
          </Tappable>
        </Fact>
      ))}
    </View>
  );
}

function Fact({ name, children }: { name: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.fact}>
      <Text variant="label" tone="muted" style={styles.name}>
        {name}
      </Text>
      <View style={surfaces.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg },
  fact: { flexDirection: "row", alignItems: "baseline", gap: space.md },
  name: { minWidth: 76 },
  link: { minHeight: size.target, marginVertical: -space.md, justifyContent: "center" },
});
