import { initializeTestEnvironment } from "@firebase/rules-unit-testing";

import { DEMO_PROJECT } from "../../dev/previewSettings";
import { emulatorPorts } from "../support/emulators";

export async function firestoreFor(t) {
  const environment = await initializeTestEnvironment({
    projectId: DEMO_PROJECT,
    firestore: { host: "127.0.0.1", port: emulatorPorts().firestore },
  });
  t.after(() => environment.cleanup());
  return {
    as: (uid) =>
      (uid
        ? environment.authenticatedContext(uid)
        : environment.unauthenticatedContext()
      ).firestore(),
    /** Writes as the Admin SDK would. */
    seed: (path, data) =>
      environment.withSecurityRulesDisabled((admin) => admin.firestore().doc(path).set(data)),
  };
}
