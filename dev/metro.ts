import { spawn } from "node:child_process";
import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";

import { freePort } from "./ports";

/** Starts the bundler on a spare port, and resolves with the port once it answers. It lives as long as this process. */
export async function startMetro(onExit: (code: number) => void): Promise<number> {
  const port = await freePort();
  const metro = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", "--localhost", "--port", String(port)],
    {
      cwd: __dirname,
      stdio: ["ignore", "pipe", "inherit"],
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
      },
    },
  );
  // Metro's own address lacks the local server, so it is not advertised.
  createInterface(metro.stdout).on(
    "line",
    (line) => line.includes(`:${port}`) || console.log(line),
  );
  metro.on("exit", (code) => onExit(code ?? 1));
  process.on("exit", () => metro.kill());

  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) await sleep(200);
  return port;
}
