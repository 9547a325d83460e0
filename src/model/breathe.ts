const TURN_MS = 8;

let turnStart = 0;

/** Await it in a long loop: it gives the thread back whenever that has not happened for a while. */
export async function breathe(): Promise<void> {
  if (performance.now() - turnStart < TURN_MS) return;
  await new Promise((resolve) => setTimeout(resolve));
  turnStart = performance.now();
}
