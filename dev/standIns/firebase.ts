import { initializeApp } from "firebase/app";
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore/lite";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";

import type { FirebaseParts } from "../../src/services/cloud";
import { DEMO_PROJECT, type EmulatorPorts } from "../previewSettings";

const HOST = "127.0.0.1";

/** Each `appName` is a client of its own, with its own sign-in. */
export function connectToEmulators(ports: EmulatorPorts, appName?: string): FirebaseParts {
  const app = initializeApp({ apiKey: "emulated", projectId: DEMO_PROJECT }, appName);
  const parts = {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  connectAuthEmulator(parts.auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(parts.firestore, HOST, ports.firestore);
  connectFunctionsEmulator(parts.functions, HOST, ports.functions);
  return parts;
}
