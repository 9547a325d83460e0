import { getAuth } from "firebase-admin/auth";
import { type DocumentReference, getFirestore } from "firebase-admin/firestore";
import { type CallableRequest, HttpsError } from "firebase-functions/v2/https";

/** `users/{uid}` for the caller. A token outlives its deleted account by up to an hour, so the account is looked up. */
export async function callerDocument({ auth }: CallableRequest): Promise<DocumentReference> {
  const exists = auth && (await getAuth().getUsers([{ uid: auth.uid }])).users.length > 0;
  if (!exists) throw new HttpsError("unauthenticated", "Sign in first.");
  return getFirestore().collection("users").doc(auth.uid);
}
