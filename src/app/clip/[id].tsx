import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ClipScreen } from "../../clips/ClipScreen";

export { RouteFailure as ErrorBoundary } from "../../shell/RouteFailure";

export default function ClipRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClipScreen key={id} clipId={id} />;
}
