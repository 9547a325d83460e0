import { createStore } from "zustand/vanilla";

import { forgetAccount } from "../db/repositories/backups";
import type { Entitlement } from "../model/entitlement";
import { Failure, offline } from "../model/failure";
import type { AccountUser, FirebaseClient } from "../remote/firebase/client";
import type { UserData } from "../remote/firebase/userData";
import { perRuntime } from "../runtime/perRuntime";
import type { Runtime } from "../runtime/runtime";
import { readSetting, type Setting, writeSetting } from "../storage/setting";

/** Firebase can take a minute to say who is signed in, so the last answer is kept. It grants nothing. */
const LAST_USER: Setting<AccountUser | null> = { key: "last-user", initial: null };

type SessionState = { user: AccountUser | null; problem: string | null };

export const accountSession = perRuntime(({ cloud, keyValues, network, db }) => {
  const state = createStore<SessionState>(() => ({ user: null, problem: null }));
  const remembered = readSetting(keyValues, LAST_USER).then(
    (user) => state.setState({ user: cloud && user }),
    () => {},
  );
  let connected: FirebaseClient | undefined;

  function onUser(user: AccountUser | null): void {
    void remembered.then(() => state.setState({ user }));
    writeSetting(keyValues, LAST_USER, user).catch(() => {});
  }

  function client(): FirebaseClient {
    if (!cloud) throw new Failure("unconfigured", "Accounts are not available in this build.");
    // The SDK is large, so it is not run for someone who never signs in.
    const { firebaseClient } =
      require("../remote/firebase/client") as typeof import("../remote/firebase/client");
    return (connected ??= firebaseClient(cloud.connect(), onUser));
  }

  function onlineClient(): FirebaseClient {
    if (!network.isOnline()) throw offline();
    return client();
  }

  async function currentUid(): Promise<string | null> {
    await remembered;
    return state.getState().user?.uid ?? null;
  }

  /** Runs work on the signed-in user's data. Null when nobody is signed in. */
  async function asUser<Result>(
    work: (data: UserData, uid: string) => Promise<Result>,
  ): Promise<Result | null> {
    const uid = await currentUid();
    return uid === null ? null : work(onlineClient().dataOf(uid), uid);
  }

  const deleteAccount = (): Promise<unknown> =>
    asUser(async (data, uid) => {
      await data.deleteAccount();
      await client().signOut();
      await forgetAccount(db, uid);
    });

  return {
    state,
    onlineClient,
    currentUid,
    asUser,
    deleteAccount,
    signOut: () => client().signOut(),
  };
});

const lastMirrors = perRuntime(() => new Map<string | null, Entitlement | null>());

/** The server's entitlement for the signed-in user. When it cannot be read, the one last read since launch stands. */
export async function mirroredEntitlement(runtime: Runtime): Promise<Entitlement | null> {
  const { asUser, currentUid } = accountSession(runtime);
  await asUser(async (data, uid) =>
    lastMirrors(runtime).set(uid, await data.readEntitlement()),
  ).catch(() => {});
  return lastMirrors(runtime).get(await currentUid()) ?? null;
}
