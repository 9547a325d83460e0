import Constants from "expo-constants";
import type { ReactElement } from "react";

import { Card, CardHeading } from "../components/Card";
import { Icon } from "../components/Icon";
import { ListRow } from "../components/ListRow";
import { Screen, ScreenScroll } from "../components/Screen";
import { TopBar } from "../components/TopBar";
import { goBack } from "../hooks/goBack";
import { useOpenLink } from "../hooks/useOpenLink";
import { useRuntime } from "../hooks/useRuntime";

// arXiv requires this wording exactly.
const ARXIV_ACKNOWLEDGEMENT =
  "Thank you to arXiv for use of its open access interoperability. This product was not reviewed or approved by, nor does it necessarily express or reflect the policies or opinions of, arXiv.";

export function AboutScreen(): ReactElement {
  const openLink = useOpenLink();
  const { storePage } = useRuntime();
  return (
    <Screen>
      <TopBar title="About" onBack={goBack} />
      <ScreenScroll>
        <Card>
          <ListRow
            icon="sunrise"
            title="Daysheaf"
            detail={`Version ${Constants.expoConfig?.version}`}
          />
          <ListRow
            icon="star"
            title="Rate"
            detail={storePage ? null : "This build has no store page"}
            disabled={!storePage}
            trailing={<Icon name="external-link" size={16} />}
            onPress={() => storePage && openLink(storePage)}
          />
        </Card>
        <CardHeading>Thanks</CardHeading>
        <Card>
          <ListRow title="arXiv" detail={ARXIV_ACKNOWLEDGEMENT} />
          <ListRow
            title="INSPIRE"
            detail="Author records, citation counts and BibTeX entries come from the INSPIRE literature database, inspirehep.net."
          />
          <ListRow
            title="Fonts and PDF"
            detail="Geist and Noto Sans SC are under the SIL Open Font License, DejaVu under the Bitstream Vera licence, and PDF.js under the Apache License 2.0."
          />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
