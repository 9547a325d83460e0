import { QueryClient, type QueryFilters } from "@tanstack/react-query";

import type { Database } from "../db/database";
import { openLibrary } from "../db/openLibrary";
import { createRemote, type Remote } from "../remote/remote";
import type { Services } from "../services/services";
import { sweepLooseFiles } from "./commitWithFiles";
import { createToasts, type Toasts } from "./toasts";

/** The running app: an entry's services and what is built on them. Operations take the parts they use. */
export type Runtime = Services & {
  db: Database;
  remote: Remote;
  toasts: Toasts;
  queries: QueryClient;
};

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { tables?: string[] };
  }
}

export async function openRuntime(services: Services): Promise<Runtime> {
  const db = await openLibrary(await services.connectSql("library"));
  await sweepLooseFiles({ db, files: services.files });
  const toasts = createToasts();
  return {
    ...services,
    db,
    toasts,
    remote: createRemote(services, toasts.showError),
    queries: queriesFollowing(db),
  };
}

function queriesFollowing(db: Database): QueryClient {
  const queries = new QueryClient({
    defaultOptions: {
      // Local reads must run offline, and the request queue does its own retrying.
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always" },
    },
  });
  db.onWrite((written) => {
    const outdated: QueryFilters = {
      predicate: ({ meta }) => meta?.tables?.some((table) => written.has(table)) ?? false,
    };
    // Invalidating alone would let a first read that began before the write count as fresh.
    void queries.cancelQueries(outdated).then(() => queries.invalidateQueries(outdated));
  });
  return queries;
}
