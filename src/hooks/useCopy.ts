import { setStringAsync } from "expo-clipboard";

import { Failure } from "../model/failure";
import { useRuntime } from "./useRuntime";

/** Returns a function that puts text on the clipboard and confirms it with a toast. */
export function useCopy(): (text: string, confirmation: string) => Promise<void> {
  const { toasts } = useRuntime();
  return async (text, confirmation) => {
    if (await setStringAsync(text)) toasts.show(confirmation);
    else toasts.showError(new Failure("clipboard", "The clipboard could not be written."));
  };
}
