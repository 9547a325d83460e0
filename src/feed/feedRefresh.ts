import { createStore } from "zustand/vanilla";

import { perRuntime } from "../runtime/perRuntime";
import { downloadNewListing } from "./downloadListings";

export type Attempt = { state: "running" | "done" } | { state: "failed"; error: unknown };

/** Checks /new for each subject on its own, so that one's failure leaves the others alone. */
export const feedRefresh = perRuntime((runtime) => {
  const attempts = createStore<Record<string, Attempt>>(() => ({}));

  async function refreshSubject(subject: string): Promise<void> {
    if (attempts.getState()[subject]?.state === "running") return;
    attempts.setState({ [subject]: { state: "running" } });
    const outcome = await downloadNewListing(runtime, subject).then(
      (): Attempt => ({ state: "done" }),
      (error): Attempt => ({ state: "failed", error }),
    );
    attempts.setState({ [subject]: outcome });
  }

  return {
    attempts,
    refresh: (subjects: string[]): Promise<unknown> => Promise.all(subjects.map(refreshSubject)),
  };
});
