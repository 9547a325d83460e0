import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { useRuntime } from "../hooks/useRuntime";
import type { PaperRef } from "../model/arxivId";
import { DrawnAhead } from "./DrawnAhead";
import { cachedOpening } from "./opening";

/** While it is mounted, a cached paper's opening page is kept drawn. It downloads nothing. */
export function ReaderHeadStart({ wanted }: { wanted: PaperRef }): ReactElement | null {
  const { data } = useQuery(cachedOpening(useRuntime(), wanted));
  return data ? <DrawnAhead file={data.pdf} page={data.lastPage} /> : null;
}
