import { getAuth } from "firebase-admin/auth";
import { onCall } from "firebase-functions/v2/https";

import { callerDocument } from "./caller";

/** The records go first, so that after a failure the user can still sign in and try again. */
export const deleteAccount = onCall(async (request): Promise<void> => {
  const user = await callerDocument(request);
  await user.firestore.recursiveDelete(user);
  await getAuth().deleteUser(user.id);
});
