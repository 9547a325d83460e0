import { useRef, useState } from "react";

import { useRuntime } from "./useRuntime";

export type Action<Args extends unknown[]> = { run(...args: Args): void; busy: boolean };

/** Runs async work from a control, once at a time. A failure becomes a toast unless `onError` takes it. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Action<Args> {
  const { toasts } = useRuntime();
  const [busy, setBusy] = useState(false);
  // State arrives too late to stop a double tap.
  const locked = useRef(false);

  function run(...args: Args): void {
    if (locked.current) return;
    locked.current = true;
    setBusy(true);
    void work(...args)
      .catch(onError ?? toasts.showError)
      .finally(() => {
        locked.current = false;
        setBusy(false);
      });
  }

  return { run, busy };
}
