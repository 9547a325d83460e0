import type { DOMProps } from "expo/dom";

import type { Region, Size } from "../model/pageView";

export type PdfFile = { path: string; size: number };
export type OutlineItem = { title: string; page: number; depth: number };

export type PdfRequest = { file: PdfFile } & (
  | { kind: "count" | "outline" }
  /** The page as large as fits `box`, in pixels, or just one region of that picture. */
  | { kind: "draw"; page: number; box: Size; region?: Region }
  | { kind: "capture"; page: number }
  | { kind: "texts"; pages: number[] }
);

/** Images are JPEG data URIs. A `size` is the page as displayed, in points. */
export type PdfAnswers = {
  count: number;
  outline: OutlineItem[];
  draw: { uri: string; size: Size };
  capture: { image: string; thumbnail: string; text: string; size: Size };
  texts: string[];
};

export type PdfJob = { id: number; request: PdfRequest };
export type PdfOutcome = { answer: PdfAnswers[keyof PdfAnswers] } | { error: string };

/** On a phone the engine is a web view, so its props are async functions over JSON. */
export type PdfEngineProps = {
  takeJob(): Promise<PdfJob>;
  finishJob(id: number, outcome: PdfOutcome): Promise<void>;
  /** A byte range of a file, as base64. */
  readRange(path: string, start: number, end: number): Promise<string>;
  dom?: DOMProps;
};
