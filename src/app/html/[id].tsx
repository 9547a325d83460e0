import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { parseArxivId } from "../../model/arxivId";
import { HtmlScreen } from "../../paper/HtmlScreen";
import { NotFoundScreen } from "../../shell/NotFoundScreen";

export { RouteFailure as ErrorBoundary } from "../../shell/RouteFailure";

export default function HtmlRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const wanted = parseArxivId(id);
  return wanted ? <HtmlScreen key={id} wanted={wanted} /> : <NotFoundScreen />;
}
