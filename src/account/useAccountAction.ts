import { type Action, useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import { messageOf } from "../model/failure";
import { accountSession } from "./session";

/** Runs any account work, and keeps its failure where the Account row in Settings shows it too. */
export function useAccountAction(
  onError?: (error: unknown) => void,
): Action<[work: () => Promise<unknown>]> {
  const { state } = accountSession(useRuntime());
  return useAction(
    async (work: () => Promise<unknown>) => {
      state.setState({ problem: null });
      await work();
    },
    (error) => {
      state.setState({ problem: messageOf(error) });
      onError?.(error);
    },
  );
}
