import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";

import firebaseConfig from "../firebase.json";
import { freePort } from "./ports";
import { DEMO_PROJECT, type EmulatorPorts } from "./previewSettings";

const ROOT = join(__dirname, "..");

/** Together these keep the CLI from contacting anything beyond loopback. */
const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  npm_config_update_notifier: "false",
  npm_config_offline: "true",
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
  FUNCTIONS_DISCOVERY_TIMEOUT: "60",
  VSCODE_WEBHOOK_PORT: "off",
};

export const NO_FIREBASE_CLI = "The Firebase CLI (`firebase`) is not on PATH.";

export function hasFirebaseCli(): boolean {
  return (process.env.PATH ?? "")
    .split(delimiter)
    .some((folder) => existsSync(join(folder, "firebase")));
}

/** A project folder of its own for each run, so that a preview and the tests can run side by side. */
function writeProject(config: typeof firebaseConfig): string {
  const folder = mkdtempSync(join(tmpdir(), "daysheaf-emulators-"));
  for (const name of ["functions", "firestore.rules", "node_modules"])
    symlinkSync(join(ROOT, name), join(folder, name));
  writeFileSync(join(folder, "firebase.json"), JSON.stringify(config));
  mkdirSync(join(folder, "configstore"));
  // A fresh stamp is the only way to stop the CLI fetching its message of the day.
  writeFileSync(
    join(folder, "configstore/firebase-tools.json"),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return folder;
}

/** Returns at once with the ports. `ready` rejects with the CLI's output if the emulators do not start. */
export async function startEmulators(portShift = 0): Promise<{
  ports: EmulatorPorts;
  ready: Promise<void>;
  stop(): Promise<void>;
}> {
  const config = structuredClone(firebaseConfig);
  for (const emulator of Object.values(config.emulators))
    if (typeof emulator === "object" && "port" in emulator)
      emulator.port = await freePort(emulator.port + portShift);
  const { auth, firestore, functions } = config.emulators;
  firestore.websocketPort = await freePort(firestore.websocketPort + portShift);
  const folder = writeProject(config);
  const stopping = new AbortController();
  let ended: Promise<unknown> = Promise.resolve();

  async function launch(): Promise<void> {
    await promisify(execFile)(
      process.execPath,
      [require.resolve("typescript/bin/tsc"), "-p", join(ROOT, "functions")],
      { signal: stopping.signal },
    );
    // In a group of its own, Ctrl-C reaches it once, through `stop`. A second signal would leave Java running.
    const cli = spawn(
      "firebase",
      ["emulators:start", "--project", DEMO_PROJECT, "--only", "auth,firestore,functions"],
      {
        cwd: folder,
        detached: true,
        env: { ...process.env, ...OFFLINE_ENVIRONMENT, XDG_CONFIG_HOME: folder, TMPDIR: folder },
      },
    );
    stopping.signal.addEventListener("abort", () => cli.kill("SIGINT"));
    ended = once(cli, "exit");
    let output = "";
    await new Promise<void>((resolve, reject) => {
      for (const stream of [cli.stdout, cli.stderr])
        stream.on(
          "data",
          (chunk) =>
            (output = (output + chunk).slice(-4000)).includes("All emulators ready") && resolve(),
        );
      ended.then(
        () => reject(new Error(`The Firebase emulators did not start:\n${output}`)),
        reject,
      );
    });
  }

  async function stop(): Promise<void> {
    stopping.abort();
    await ended.catch(() => {});
    rmSync(folder, { recursive: true, force: true });
  }

  return {
    ports: { auth: auth.port, firestore: firestore.port, functions: functions.port },
    ready: launch(),
    stop,
  };
}
