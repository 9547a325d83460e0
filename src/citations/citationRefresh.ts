import { createStore } from "zustand/vanilla";

import { listAuthors, renewAuthor } from "../db/repositories/authors";
import { type Author, isSnapshotDue } from "../model/citations";
import { Failure, isFailure, messageOf } from "../model/failure";
import { takingTurns } from "../model/turns";
import { fetchAuthor, fetchAuthors } from "../remote/inspire/authors";
import type { Remote } from "../remote/remote";
import { perRuntime } from "../runtime/perRuntime";
import { AWAITED, checkAuthor } from "./checkAuthor";

const CALLS_AN_AUTHOR = 2;

type RefreshState = {
  /** Calls made, and calls expected in all. Null when no refresh is running. */
  progress: { done: number; total: number } | null;
  /** Why an author's last check failed, by id. */
  failures: Record<string, string>;
};

/** These would fail the next author's calls too, so they end the refresh. */
const stopsEveryone = (error: unknown): boolean => isFailure(error, "offline", "busy", "forbidden");

export const citationRefresh = perRuntime((runtime) => {
  const { db, clock } = runtime;
  const state = createStore<RefreshState>(() => ({ progress: null, failures: {} }));
  const inTurn = takingTurns();
  let done = 0;

  const expectMore = (calls: number): void =>
    state.setState({ progress: { done, total: done + calls } });
  const fail = ({ inspireId }: Author, error: unknown): void =>
    state.setState(({ failures }) => ({
      failures: { ...failures, [inspireId]: messageOf(error) },
    }));

  const remote: Remote = {
    ...runtime.remote,
    text: (url, options) =>
      runtime.remote.text(url, options).finally(() => {
        done++;
        expectMore(Math.max(1, (state.getState().progress?.total ?? 0) - done));
      }),
  };

  async function check(known: Author, renewed: Author[]): Promise<void> {
    let author = known;
    try {
      // A search leaves a merged record out. Only asking for the record itself leads to its survivor.
      const current =
        renewed.find(({ inspireId }) => inspireId === known.inspireId) ??
        (await fetchAuthor(remote, known.inspireId, AWAITED));
      if (!current) throw new Failure("missing", "INSPIRE no longer has this author's record.");
      await renewAuthor(db, known.inspireId, (author = current));
      await checkAuthor({ ...runtime, remote }, author);
    } catch (error) {
      if (stopsEveryone(error)) throw error;
      fail(author, error);
    }
  }

  async function checkDue(): Promise<number> {
    const waiting = (await listAuthors(db)).filter(({ lastTakenAt }) =>
      isSnapshotDue(lastTakenAt, clock.now()),
    );
    const count = waiting.length;
    if (count === 0) return 0;
    done = 0;
    state.setState({ failures: {} });
    expectMore(1 + CALLS_AN_AUTHOR * count);
    try {
      const renewed = await fetchAuthors(
        remote,
        waiting.map(({ inspireId }) => inspireId),
        AWAITED,
      ).catch((error) => {
        if (stopsEveryone(error)) throw error;
        return [];
      });
      for (; waiting[0]; waiting.shift()) {
        expectMore(CALLS_AN_AUTHOR * waiting.length);
        await check(waiting[0], renewed);
      }
    } catch (error) {
      for (const author of waiting) fail(author, error);
    }
    state.setState({ progress: null });
    return count;
  }

  /** Checks every author whose snapshot is due, after any refresh under way. Resolves with how many were due. */
  const refresh = (): Promise<number> => inTurn(checkDue);

  return { state, refresh };
});
