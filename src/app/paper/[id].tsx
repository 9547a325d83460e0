import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { parseArxivId } from "../../model/arxivId";
import { PaperScreen } from "../../paper/PaperScreen";
import { NotFoundScreen } from "../../shell/NotFoundScreen";

export { RouteFailure as ErrorBoundary } from "../../shell/RouteFailure";

export default function PaperRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const wanted = parseArxivId(id);
  return wanted ? <PaperScreen key={id} wanted={wanted} /> : <NotFoundScreen />;
}
