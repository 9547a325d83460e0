import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { usePageFrame } from "../hooks/usePageFrame";
import { useRuntime } from "../hooks/useRuntime";
import type { PaperRef } from "../model/arxivId";
import { cachedOpening, type Opening, READER_FOOT } from "./opening";
import { pageDrawing } from "./pageDrawing";

/** While it is mounted, a cached paper's opening page is kept drawn. It downloads nothing. */
export function ReaderHeadStart({ wanted }: { wanted: PaperRef }): ReactElement | null {
  const { data } = useQuery(cachedOpening(useRuntime(), wanted));
  return data ? <DrawnAhead {...data} /> : null;
}

function DrawnAhead({ pdf, lastPage }: Opening): null {
  useQuery(
    pageDrawing(
      useRuntime(),
      { file: pdf, page: lastPage, frame: usePageFrame(READER_FOOT) },
      "ahead",
    ),
  );
  return null;
}
