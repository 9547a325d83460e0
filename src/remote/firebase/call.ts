import { Failure } from "../../model/failure";

const DEADLINE_MS = 15_000;
const WRONG_LOGIN: [string, string] = ["password", "The email or the password is wrong."];

const KNOWN_ERRORS: Record<string, [kind: string, message: string]> = {
  "auth/invalid-email": ["email", "That is not an email address."],
  "auth/missing-email": ["email", "Type your email address."],
  "auth/email-already-in-use": ["email", "This email already has an account. Sign in instead."],
  "auth/missing-password": ["password", "Type your password."],
  "auth/weak-password": ["password", "A password needs at least 6 characters."],
  "auth/wrong-password": WRONG_LOGIN,
  "auth/user-not-found": WRONG_LOGIN,
  "auth/invalid-credential": WRONG_LOGIN,
  "auth/too-many-requests": ["busy", "There have been too many tries. Wait a few minutes."],
  "functions/unauthenticated": [
    "signed-out",
    "Your sign-in has ended. Sign out, then sign in again.",
  ],
  "functions/invalid-argument": ["refused", "The server could not read its details."],
  "functions/failed-precondition": [
    "refused",
    "The server does not know this version of the backup format yet.",
  ],
};

/** Gives a Firebase call a deadline, as it can hang on a silent connection, and turns its errors into Failures. */
export async function callFirebase<Result>(call: () => Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new Failure("timeout", "The server did not answer in time.")),
      DEADLINE_MS,
    );
  });
  try {
    return await Promise.race([call(), deadline]);
  } catch (error) {
    if (error instanceof Failure) throw error;
    const { code = "unknown" } = error as { code?: string };
    throw new Failure(
      ...(KNOWN_ERRORS[code] ?? ["unreachable", `The server could not be reached (${code}).`]),
    );
  } finally {
    clearTimeout(timer);
  }
}
