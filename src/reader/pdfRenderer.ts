import { fromByteArray } from "base64-js";

import { Failure } from "../model/failure";
import { perRuntime } from "../runtime/perRuntime";
import type {
  PdfAnswers,
  PdfEngineProps,
  PdfJob,
  PdfOutcome,
  PdfRequest,
} from "../services/pdfEngine";

type PdfRenderer = {
  ask<Request extends PdfRequest>(request: Request): Promise<PdfAnswers[Request["kind"]]>;
  engineProps: PdfEngineProps;
};

/** The app's end of the PDF engine, which takes one job at a time. */
export const pdfRenderer = perRuntime(({ files }): PdfRenderer => {
  const waiting: PdfJob[] = [];
  const listeners = new Map<number, (outcome: PdfOutcome) => void>();
  let idleEngine: ((job: PdfJob) => void) | null = null;
  let count = 0;

  return {
    async ask<Request extends PdfRequest>(request: Request) {
      const job = { id: ++count, request };
      if (idleEngine) idleEngine(job);
      else waiting.push(job);
      idleEngine = null;
      const outcome = await new Promise<PdfOutcome>((resolve) => listeners.set(job.id, resolve));
      listeners.delete(job.id);
      if ("error" in outcome) throw new Failure("damaged", outcome.error);
      return outcome.answer as PdfAnswers[Request["kind"]];
    },
    engineProps: {
      takeJob: async () => waiting.shift() ?? new Promise((resolve) => (idleEngine = resolve)),
      finishJob: async (id, outcome) => listeners.get(id)?.(outcome),
      readRange: async (path, start, end) => fromByteArray(await files.read(path, { start, end })),
    },
  };
});
