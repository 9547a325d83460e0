import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
} from "firebase/auth";

import type { FirebaseParts } from "../../services/cloud";
import { callFirebase } from "./call";
import { type UserData, userData } from "./userData";

export type AccountUser = { uid: string; email: string | null };

export type FirebaseClient = {
  signIn(email: string, password: string): Promise<unknown>;
  createAccount(email: string, password: string): Promise<unknown>;
  signInWithGoogle(idToken: string): Promise<unknown>;
  resetPassword(email: string): Promise<void>;
  signOut(): Promise<void>;
  dataOf(uid: string): UserData;
};

export function firebaseClient(
  parts: FirebaseParts,
  onUser: (user: AccountUser | null) => void,
): FirebaseClient {
  const { auth } = parts;
  onAuthStateChanged(auth, (user) => onUser(user && { uid: user.uid, email: user.email }));
  return {
    signIn: (email, password) =>
      callFirebase(() => signInWithEmailAndPassword(auth, email, password)),
    createAccount: (email, password) =>
      callFirebase(() => createUserWithEmailAndPassword(auth, email, password)),
    signInWithGoogle: (idToken) =>
      callFirebase(() => signInWithCredential(auth, GoogleAuthProvider.credential(idToken))),
    resetPassword: (email) => callFirebase(() => sendPasswordResetEmail(auth, email)),
    signOut: () => signOut(auth),
    dataOf: (uid) => userData(parts, uid),
  };
}
