import type { Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore/lite";
import type { Functions } from "firebase/functions";

export type FirebaseParts = { auth: Auth; firestore: Firestore; functions: Functions };

export type Cloud = {
  /** Called once, and only when an account is first needed. */
  connect(): FirebaseParts;
  /** Asks Google who the user is; null if they back out. Absent when Google sign-in is not configured. */
  googleIdToken?(): Promise<string | null>;
};
