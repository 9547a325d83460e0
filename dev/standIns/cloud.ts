import type { Cloud } from "../../src/services/cloud";
import type { EmulatorPorts } from "../previewSettings";

/** The test login behind "Continue with Google". The Auth emulator takes it as plain JSON. */
const GOOGLE_IDENTITY = {
  sub: "sample-reader",
  email: "sample.reader@example.org",
  email_verified: true,
};

export function emulatedCloud(ports: EmulatorPorts): Cloud {
  return {
    connect: () => (require("./firebase") as typeof import("./firebase")).connectToEmulators(ports),
    googleIdToken: async () => JSON.stringify(GOOGLE_IDENTITY),
  };
}
