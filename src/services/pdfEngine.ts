export type PdfFile = { path: string; size: number };

export type PdfRequest =
  | { kind: "describe"; file: PdfFile }
  | { kind: "draw"; file: PdfFile; page: number; pixelWidth: number; quality: number }
  | { kind: "text"; file: PdfFile; page: number };

export type PdfAnswers = {
  describe: { pageCount: number };
  /** A JPEG as a data URI, and the page's displayed size in points. */
  draw: { uri: string; width: number; height: number };
  text: string;
};

export type PdfJob = { id: number; request: PdfRequest };
export type PdfOutcome = { answer: PdfAnswers[keyof PdfAnswers] } | { error: string };

/** On a phone the engine is a web view, so its props are async functions over JSON. */
export type PdfEngineProps = {
  takeJob(): Promise<PdfJob>;
  finishJob(id: number, outcome: PdfOutcome): Promise<void>;
  /** A byte range of a file, as base64. */
  readRange(path: string, start: number, end: number): Promise<string>;
  dom?: import("expo/dom").DOMProps;
};
