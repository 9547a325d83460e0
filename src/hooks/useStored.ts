import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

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

/** Reads from the library, and stays current as it is written. */
export function useStored<Data>({
  key,
  tables,
  read,
  keepPrevious,
  enabled,
}: StoredQuery<Data>): UseQueryResult<Data> {
  const { db } = useRuntime();
  return useQuery({
    queryKey: key,
    queryFn: () => read(db),
    meta: { tables },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
  });
}
