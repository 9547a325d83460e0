import type { Runtime } from "./runtime";

/** State that outlives a screen, such as a refresh under way: made on first use, once for each running app. */
export function perRuntime<Part>(create: (runtime: Runtime) => Part): (runtime: Runtime) => Part {
  const parts = new WeakMap<Runtime, Part>();
  return (runtime) => {
    const part = parts.get(runtime) ?? create(runtime);
    parts.set(runtime, part);
    return part;
  };
}
