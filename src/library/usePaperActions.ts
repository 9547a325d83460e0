import { useRuntime } from "../hooks/useRuntime";
import { bundlePrompt } from "./bundlePrompt";
import { setQueued } from "./readNext";

type PaperActions = { queue(): void; unqueue(): void; chooseBundles(): void };

export function usePaperActions(arxivId: string): PaperActions {
  const runtime = useRuntime();
  const queueing = (queued: boolean) => () =>
    void setQueued(runtime, arxivId, queued).catch(runtime.toasts.showError);
  return {
    queue: queueing(true),
    unqueue: queueing(false),
    chooseBundles: () => bundlePrompt(runtime).setState({ open: true, arxivId }),
  };
}
