// Runs a test command beside the Firebase emulators, and tells it their ports.
import { spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";

import { hasFirebaseCli, NO_FIREBASE_CLI, startEmulators } from "../dev/emulators";

async function run(command, ...args) {
  if (!hasFirebaseCli()) throw new Error(`${NO_FIREBASE_CLI} The account tests need it, and Java.`);
  // The emulators take seconds to bind, so two runs that start together would both find the usual ports free.
  const { ports, ready, stop } = await startEmulators(randomInt(10_000, 20_000));
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stop);
  try {
    await ready;
    const [code] = await once(
      spawn(command, args, {
        stdio: "inherit",
        env: { ...process.env, EMULATOR_PORTS: JSON.stringify(ports) },
      }),
      "exit",
    );
    process.exitCode = code ?? 1;
  } finally {
    await stop();
  }
}

run(...process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
