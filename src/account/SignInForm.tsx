import { type ReactElement, useState } from "react";

import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { TextField } from "../components/TextField";
import { useRuntime } from "../hooks/useRuntime";
import { isFailure } from "../model/failure";
import { accountSession } from "./session";
import { useAccountAction } from "./useAccountAction";

export function SignInForm({ problem }: { problem: string | null }): ReactElement {
  const runtime = useRuntime();
  const { onlineClient } = accountSession(runtime);
  const googleIdToken = runtime.cloud?.googleIdToken;
  const [typedEmail, setEmail] = useState("");
  const [password, setPassword] = useState("");
  const [faultyField, setFaultyField] = useState<string>();
  const { run, busy } = useAccountAction((error) =>
    setFaultyField(["email", "password"].find((field) => isFailure(error, field))),
  );
  const email = typedEmail.trim();
  const signIn = (): void => run(() => onlineClient().signIn(email, password));

  async function resetPassword(): Promise<void> {
    await onlineClient().resetPassword(email);
    runtime.toasts.show("A link to reset your password is on its way");
  }

  async function signInWithGoogle(): Promise<void> {
    const client = onlineClient();
    const idToken = await googleIdToken?.();
    if (idToken) await client.signInWithGoogle(idToken);
  }

  return (
    <>
      <TextField
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={typedEmail}
        error={faultyField === "email" ? problem : null}
        onChangeText={setEmail}
      />
      <TextField
        secureTextEntry
        label="Password"
        autoComplete="current-password"
        autoCapitalize="none"
        value={password}
        error={faultyField === "password" ? problem : null}
        onChangeText={setPassword}
        onSubmitEditing={signIn}
      />
      {problem !== null && !faultyField && <Banner tone="danger" text={problem} />}
      <Button kind="primary" label="Sign in" busy={busy} onPress={signIn} />
      <Button
        label="Create account"
        disabled={busy}
        onPress={() => run(() => onlineClient().createAccount(email, password))}
      />
      <Button label="Reset password" disabled={busy} onPress={() => run(resetPassword)} />
      {googleIdToken && (
        <Button
          label="Continue with Google"
          disabled={busy}
          onPress={() => run(signInWithGoogle)}
        />
      )}
    </>
  );
}
