import { useAction } from "./useAction";
import { useRuntime } from "./useRuntime";

/** Returns a function that opens an address outside the app, and reports when it cannot. */
export function useOpenLink(): (url: string) => void {
  return useAction(useRuntime().openLink).run;
}
