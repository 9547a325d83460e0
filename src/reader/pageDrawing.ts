import type { UseQueryOptions } from "@tanstack/react-query";
import { PixelRatio } from "react-native";

import type { Region, Size } from "../model/pageView";
import type { Runtime } from "../runtime/runtime";
import type { PdfAnswers, PdfFile } from "../services/pdfEngine";
import { type AskOptions, pdfRenderer } from "./pdfRenderer";

type Wanted = { file: PdfFile; page: number; frame: Size; scale?: number; region?: Region };
type PageDrawing = PdfAnswers["draw"] & { region?: Region };

/** The query for a page's picture. It is dropped as soon as nothing shows it, which bounds the reader's memory. */
export function pageDrawing(
  runtime: Runtime,
  { file, page, frame, scale = 1, region }: Wanted,
  priority?: AskOptions["priority"],
): UseQueryOptions<PageDrawing> {
  // Small print needs two pixels a point even on a plain screen.
  const density = Math.max(2, PixelRatio.get()) * scale;
  const box = {
    width: Math.round(frame.width * density),
    height: Math.round(frame.height * density),
  };
  return {
    queryKey: ["pdf-page", file.path, page, box, region],
    queryFn: async ({ signal }) => ({
      ...(await pdfRenderer(runtime).ask(
        { kind: "draw", file, page, box, region },
        { priority, signal },
      )),
      region,
    }),
    gcTime: 0,
  };
}
