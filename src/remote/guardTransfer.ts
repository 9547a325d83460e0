import { cancelled, Failure } from "../model/failure";
import type { Progress } from "../services/files";
import type { Provider } from "./hosts";

const SILENCE_LIMIT_MS = 30_000;

export type TransferControls = { signal: AbortSignal; onProgress(progress: Progress): void };
type Guard = Partial<TransferControls> & { provider: Provider; limitBytes: number };

/** Stops a transfer that is cancelled, falls silent or passes its size limit, and says which. */
export async function guardTransfer<Result>(
  { provider, limitBytes, signal, onProgress }: Guard,
  transfer: (controls: TransferControls) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let cause: Failure | undefined;
  let silence: ReturnType<typeof setTimeout> | undefined;
  let ended = false;

  function stop(failure: Failure): void {
    cause ??= failure;
    controller.abort();
  }
  function awaitBytes(): void {
    clearTimeout(silence);
    silence = setTimeout(
      () => stop(new Failure("timeout", `${provider} did not answer in time.`)),
      SILENCE_LIMIT_MS,
    );
  }
  function watch(progress: Progress): void {
    if (ended) return;
    if (Math.max(progress.received, progress.total ?? 0) > limitBytes) {
      return stop(
        new Failure("too-large", `${provider}'s reply is over the ${limitBytes / 1e6} MB limit.`),
      );
    }
    awaitBytes();
    onProgress?.(progress);
  }
  const cancel = (): void => stop(cancelled());

  signal?.addEventListener("abort", cancel);
  awaitBytes();
  try {
    const result = await transfer({ signal: controller.signal, onProgress: watch });
    if (cause) throw cause;
    return result;
  } catch (error) {
    throw cause ?? error;
  } finally {
    ended = true;
    clearTimeout(silence);
    signal?.removeEventListener("abort", cancel);
  }
}
