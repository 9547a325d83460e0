import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { parseArxivId } from "../../model/arxivId";
import { ReaderScreen } from "../../reader/ReaderScreen";
import { NotFoundScreen } from "../../shell/NotFoundScreen";

export { RouteFailure as ErrorBoundary } from "../../shell/RouteFailure";

export default function PdfRoute(): ReactElement {
  const { id, page = "" } = useLocalSearchParams<{ id: string; page?: string }>();
  const wanted = parseArxivId(id);
  const startPage = /^[1-9]\d*$/.test(page) ? Number(page) : null;
  return wanted ? (
    <ReaderScreen key={id} wanted={wanted} startPage={startPage} />
  ) : (
    <NotFoundScreen />
  );
}
