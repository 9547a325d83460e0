import { createStore, type StoreApi } from "zustand/vanilla";

import { isFailure, messageOf } from "../model/failure";

type ToastAction = { label: string; run(): unknown };
type ToastMessage = { id: number; text: string; action?: ToastAction; isError: boolean };

export type Toasts = {
  current: StoreApi<ToastMessage | null>;
  show(text: string, action?: ToastAction): void;
  showError(error: unknown, action?: ToastAction): void;
  dismiss(): void;
};

export function createToasts(): Toasts {
  const current = createStore<ToastMessage | null>(() => null);
  let count = 0;
  return {
    current,
    show: (text, action) => current.setState({ id: ++count, text, action, isError: false }, true),
    showError(error, action) {
      const text = messageOf(error);
      // Cancelling is no error, and requests that fail together make one toast.
      if (isFailure(error, "cancelled") || current.getState()?.text === text) return;
      current.setState({ id: ++count, text, action, isError: true }, true);
    },
    dismiss: () => current.setState(null, true),
  };
}
