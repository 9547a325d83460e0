import type { Cloud } from "../services/cloud";
import { googleSignIn } from "./googleSignIn";

/** Null unless the build names a Firebase project. */
export function deviceCloud(): Cloud | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!apiKey || !projectId) return null;
  return {
    connect: () =>
      (require("./firebase") as typeof import("./firebase")).connectFirebase({ apiKey, projectId }),
    googleIdToken: googleSignIn(),
  };
}
