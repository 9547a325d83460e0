import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "../components/Button";
import { Notice } from "../components/Notice";
import { Screen } from "../components/Screen";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <Notice
        icon="compass"
        title="This link leads nowhere"
        detail="It names no paper or screen that Daysheaf knows."
      >
        <Button label="Open Feed" kind="primary" onPress={() => router.dismissTo("/")} />
      </Notice>
    </Screen>
  );
}
