import { router } from "expo-router";
import type { ReactElement } from "react";

import { BottomBar } from "../components/BottomBar";
import { Button } from "../components/Button";
import { MathText } from "../components/MathText";
import { Screen, ScreenScroll } from "../components/Screen";
import { Text } from "../components/Text";
import { TopBar } from "../components/TopBar";
import { goBack } from "../hooks/goBack";
import { useStoredPaper } from "../hooks/useStoredPaper";
import { type PaperRef, versionedId } from "../model/arxivId";
import { routes } from "../model/routes";
import { factLine } from "../model/wording";

export function PaperScreen({ wanted }: { wanted: PaperRef }): ReactElement {
  const { data: paper } = useStoredPaper(wanted.arxivId);
  return (
    <Screen>
      <TopBar onBack={goBack} />
      {paper && (
        <ScreenScroll>
          <Text variant="fact" tone="muted">
            {factLine(versionedId(paper), paper.categories.join(" "))}
          </Text>
          <MathText role="heading" variant="headline" source={paper.title} />
          <Text tone="second">{paper.authors.join(", ")}</Text>
          <MathText source={paper.abstract} />
        </ScreenScroll>
      )}
      <BottomBar>
        <Button
          floating
          kind="primary"
          label="Read PDF"
          onPress={() => router.push(routes.pdf(wanted))}
        />
      </BottomBar>
    </Screen>
  );
}
