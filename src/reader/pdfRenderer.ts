import { fromByteArray } from "base64-js";
import { createStore, type StoreApi } from "zustand/vanilla";

import { breathe } from "../model/breathe";
import { cancelled, Failure } from "../model/failure";
import { perRuntime } from "../runtime/perRuntime";
import type {
  PdfAnswers,
  PdfEngineProps,
  PdfJob,
  PdfOutcome,
  PdfRequest,
} from "../services/pdfEngine";

const SILENCE_LIMIT_MS = 60_000;
const TRIES = 2;

/** In the order served. */
const PRIORITIES = ["now", "ahead", "background"] as const;
export type AskOptions = { priority?: (typeof PRIORITIES)[number]; signal?: AbortSignal };

type Job = PdfJob & {
  rank: number;
  tries: number;
  signal?: AbortSignal;
  settle(outcome: PdfOutcome | null): void;
};

type PdfRenderer = {
  ask<Request extends PdfRequest>(
    request: Request,
    options?: AskOptions,
  ): Promise<PdfAnswers[Request["kind"]]>;
  /** The engine's host mounts a new one each time this rises. */
  generation: StoreApi<number>;
  engineProps: PdfEngineProps;
};

/** The app's end of the PDF engine, which takes one job at a time and can die at any moment. */
export const pdfRenderer = perRuntime(({ files }): PdfRenderer => {
  const generation = createStore(() => 0);
  const waiting: Job[] = [];
  let running: Job | undefined;
  let idleEngine: ((job: PdfJob) => void) | undefined;
  let silence: ReturnType<typeof setTimeout> | undefined;
  let count = 0;

  function dispatch(): void {
    waiting.sort((first, second) => first.rank - second.rank);
    while (waiting[0]?.signal?.aborted) waiting.shift()?.settle(null);
    if (running || !waiting[0]) return;
    // The clock also runs on an engine that never starts.
    silence ??= setTimeout(restart, SILENCE_LIMIT_MS);
    running = idleEngine && waiting.shift();
    if (running) idleEngine?.({ id: running.id, request: running.request });
    idleEngine = undefined;
  }

  function release(): Job | undefined {
    const job = running;
    clearTimeout(silence);
    running = silence = undefined;
    return job;
  }

  function restart(): void {
    const lost = release() ?? waiting.shift();
    if (lost && ++lost.tries < TRIES) waiting.unshift(lost);
    else lost?.settle({ error: "the page renderer stopped" });
    idleEngine = undefined;
    generation.setState((number) => number + 1);
    dispatch();
  }

  return {
    generation,
    async ask<Request extends PdfRequest>(
      request: Request,
      { priority = "now", signal }: AskOptions = {},
    ) {
      const outcome = await new Promise<PdfOutcome | null>((settle) => {
        waiting.push({
          id: ++count,
          request,
          rank: PRIORITIES.indexOf(priority),
          tries: 0,
          signal,
          settle,
        });
        dispatch();
      });
      if (!outcome) throw cancelled();
      if ("error" in outcome)
        throw new Failure("damaged", `The file could not be read: ${outcome.error}`);
      return outcome.answer as PdfAnswers[Request["kind"]];
    },
    engineProps: {
      takeJob: () =>
        new Promise((resolve) => {
          idleEngine = resolve;
          dispatch();
        }),
      async finishJob(id, outcome) {
        if (running?.id !== id) return;
        release()?.settle(outcome);
        dispatch();
        // An engine that shares this thread would otherwise start its next job before the answer is shown.
        await breathe();
      },
      readRange: async (path, start, end) => fromByteArray(await files.read(path, { start, end })),
      // Android cannot reload a web view whose process is gone, so both systems get a new one.
      dom: { onContentProcessDidTerminate: restart, onRenderProcessGone: restart },
    },
  };
});
