import type { ReactElement } from "react";

import { Card } from "../components/Card";
import { ListRow } from "../components/ListRow";
import { Screen, ScreenScroll } from "../components/Screen";
import { Text } from "../components/Text";
import { TopBar } from "../components/TopBar";
import { goBack } from "../hooks/goBack";
import { FREE_PLAN } from "../model/freeLimits";
import { Offers } from "./Offers";
import { usePlan } from "./usePlan";

export function SubscriptionScreen(): ReactElement {
  const plan = usePlan();
  return (
    <Screen>
      <TopBar title="Subscription" onBack={goBack} />
      <ScreenScroll>
        <Card>
          <ListRow
            icon="star"
            title={plan?.summary ?? "Checking…"}
            detail={plan?.subscribed ? "No limits. Renew or cancel in your app store." : FREE_PLAN}
          />
        </Card>
        <Text tone="second">
          A subscription lifts the limits on bundles, watched authors and profiles. Reading, clips
          and backups are unlimited for everyone.
        </Text>
        {plan?.subscribed !== true && <Offers />}
      </ScreenScroll>
    </Screen>
  );
}
