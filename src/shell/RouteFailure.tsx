import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { FailureNotice } from "../components/Notice";
import { Screen } from "../components/Screen";
import { TopBar } from "../components/TopBar";
import { goBack } from "../hooks/goBack";

/** Each route exports this as its ErrorBoundary, so that one broken screen leaves the others usable. */
export function RouteFailure({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <TopBar onBack={goBack} />
      <FailureNotice title="This screen could not be shown" error={error} onRetry={retry} />
    </Screen>
  );
}
