const TURN_MS = 6;

/** For a long loop: awaiting the returned function gives the thread back whenever it has been held for a while. */
export function breather(): () => Promise<void> {
  let turnStart = performance.now();
  return async () => {
    if (performance.now() - turnStart < TURN_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    turnStart = performance.now();
  };
}
