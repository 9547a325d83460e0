import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { BundleScreen } from "../../library/BundleScreen";

export { RouteFailure as ErrorBoundary } from "../../shell/RouteFailure";

export default function BundleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BundleScreen key={id} bundleId={id} />;
}
