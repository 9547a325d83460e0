import { createStore } from "zustand/vanilla";

import { findReadNextItem, putInReadNext, removeFromReadNext } from "../db/repositories/readNext";
import { listShelf, READ_NEXT } from "../db/repositories/shelves";
import { isFailure, messageOf } from "../model/failure";
import { countOf } from "../model/wording";
import { obtainPdf } from "../reader/obtainPdf";
import { perRuntime } from "../runtime/perRuntime";
import type { Runtime } from "../runtime/runtime";

/** Puts a paper in Read Next or takes it out, with a toast that can undo it. */
export async function setQueued(
  { db, clock, toasts }: Runtime,
  arxivId: string,
  queued: boolean,
): Promise<void> {
  const before = await findReadNextItem(db, arxivId);
  if (queued && before?.done === 0) return toasts.show("Already in Read Next");
  if (queued) await putInReadNext(db, { arxivId, position: null, addedAt: clock.now(), done: 0 });
  else await removeFromReadNext(db, arxivId);
  toasts.show(queued ? "Added to Read Next" : "Removed from Read Next", {
    label: "Undo",
    run: () => (before ? putInReadNext(db, before) : removeFromReadNext(db, arxivId)),
  });
}

type Batch = { done: number; total: number; stop(): void };

/** Download all. It carries on when the Library is left, and one paper's failure does not stop the rest. */
export const queueDownloads = perRuntime((runtime) => {
  const batch = createStore<Batch | null>(() => null);

  async function start(): Promise<void> {
    const wanted = (await listShelf(runtime.db, READ_NEXT)).filter(
      ({ done, downloaded, withdrawn }) => !done && !downloaded && !withdrawn,
    );
    const stopping = new AbortController();
    const problems: string[] = [];
    try {
      for (const [done, { arxivId }] of wanted.entries()) {
        batch.setState({ done, total: wanted.length, stop: () => stopping.abort() }, true);
        await obtainPdf(
          runtime,
          { arxivId, version: null },
          { urgency: "unattended", signal: stopping.signal },
        ).catch((error) => {
          if (isFailure(error, "cancelled", "offline", "busy", "forbidden")) throw error;
          problems.push(`${arxivId}: ${messageOf(error)}`);
        });
      }
    } finally {
      batch.setState(null, true);
    }
    if (problems.length > 0)
      runtime.toasts.showError(
        `${countOf(problems.length, "paper")} could not be downloaded. ${problems[0]}`,
      );
    else runtime.toasts.show("Read Next is ready offline");
  }

  return { batch, start };
});
