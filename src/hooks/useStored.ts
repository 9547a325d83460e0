import { keepPreviousData, type QueryKey, useQuery } from "@tanstack/react-query";

import type { Sql } from "../db/database";
import { useRuntime } from "./useRuntime";

type StoredQuery<Data> = {
  key: QueryKey;
  /** A write to any of these reads again. Name a cascade's parent table too. */
  tables: string[];
  read(sql: Sql): Promise<Data>;
  /** Shows the last key's data while a new key loads, as a search box wants. */
  keepPrevious?: boolean;
  enabled?: boolean;
};

/** Reads from the library and stays current. Undefined while loading; a failed read goes to the route's boundary. */
export function useStored<Data>({
  key,
  tables,
  read,
  keepPrevious,
  enabled,
}: StoredQuery<Data>): Data | undefined {
  const { db } = useRuntime();
  return useQuery({
    queryKey: key,
    queryFn: () => read(db),
    meta: { tables },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
    throwOnError: true,
  }).data;
}
