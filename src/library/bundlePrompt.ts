import { createStore } from "zustand/vanilla";

import { perRuntime } from "../runtime/perRuntime";

/** Opens the one Add to bundle sheet, from any screen. */
export const bundlePrompt = perRuntime(() => createStore(() => ({ open: false, arxivId: "" })));
