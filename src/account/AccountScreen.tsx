import { type ReactElement, useState } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { Banner } from "../components/Banner";
import { Card } from "../components/Card";
import { ConfirmSheet } from "../components/ConfirmSheet";
import { ListRow } from "../components/ListRow";
import { Screen, ScreenScroll } from "../components/Screen";
import { Text } from "../components/Text";
import { TopBar } from "../components/TopBar";
import { goBack } from "../hooks/goBack";
import { useRuntime } from "../hooks/useRuntime";
import { accountSession } from "./session";
import { SignInForm } from "./SignInForm";
import { useAccountAction } from "./useAccountAction";

export function AccountScreen(): ReactElement {
  const runtime = useRuntime();
  const session = accountSession(runtime);
  const { user, problem } = useStore(session.state);
  const [deleting, setDeleting] = useState(false);
  const action = useAccountAction();

  return (
    <Screen>
      <TopBar title="Account" onBack={goBack} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScreenScroll>
          <Text tone="second">
            An account keeps a list of your backups, for when you move to a new device. Everything
            else works without one.
          </Text>
          {!runtime.cloud && <Banner text="Accounts are not available in this build." />}
          {runtime.cloud && !user && <SignInForm problem={problem} />}
          {user && problem !== null && <Banner tone="danger" text={problem} />}
          {user && (
            <Card>
              <ListRow icon="user" title={user.email ?? "Google account"} detail="Signed in" />
              <ListRow
                icon="log-out"
                title="Sign out"
                onPress={() => action.run(session.signOut)}
              />
              <ListRow
                icon="trash-2"
                tone="danger"
                title="Delete account"
                onPress={() => setDeleting(true)}
              />
            </Card>
          )}
        </ScreenScroll>
      </KeyboardAvoidingView>
      <ConfirmSheet
        destructive
        open={deleting}
        title="Delete your account?"
        detail="Your sign-in and its records are deleted for good. The library and backups on this device stay. A subscription is cancelled in your app store, not here."
        confirmLabel="Delete for good"
        busy={action.busy}
        onConfirm={() =>
          action.run(() => session.deleteAccount().finally(() => setDeleting(false)))
        }
        onCancel={() => setDeleting(false)}
      />
    </Screen>
  );
}
