import type { ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { surfaces } from "../components/surfaces";
import { useOpenLink } from "../hooks/useOpenLink";
import { CATCHUP_DAYS } from "../model/announcements";
import { type Day, formatDay } from "../model/day";
import type { ListingGap } from "./listingGap";

type Props = { gap: ListingGap; pageUrl: string; onRetry(): void; onOpenDay(day: Day): void };

export function GapBanner({ gap, pageUrl, onRetry, onOpenDay }: Props): ReactElement {
  const openLink = useOpenLink();
  switch (gap.kind) {
    case "downloading":
      return <Banner busy text="Downloading…" />;
    case "not-downloaded":
      return <Banner icon="download-cloud" text="Not downloaded. Connect to get this listing." />;
    case "out-of-reach":
      return (
        <Banner
          icon="archive"
          text={`Not downloaded, and arXiv offers only the last ${CATCHUP_DAYS} days.`}
        />
      );
    case "not-updated":
      return (
        <Banner
          icon="clock"
          text="Not updated yet"
          action={{
            label: `Show ${formatDay(gap.newestDay, "d MMM")}`,
            run: () => onOpenDay(gap.newestDay),
          }}
        />
      );
    case "failed":
      return (
        <View style={surfaces.stack}>
          <Banner
            tone="danger"
            text={`Download failed. ${gap.message}`}
            action={{ label: "Retry", run: onRetry }}
          />
          <Button label="Open on arXiv" icon="external-link" onPress={() => openLink(pageUrl)} />
        </View>
      );
  }
}
