import { randomUUID } from "node:crypto";

export function emulatorPorts() {
  if (!process.env.EMULATOR_PORTS)
    throw new Error(
      "This test needs the Firebase emulators: run it through test/withEmulators.ts.",
    );
  return JSON.parse(process.env.EMULATOR_PORTS);
}

/** An email and a password that no other test uses. */
export const freshLogin = () => [`${randomUUID()}@example.org`, randomUUID()];
