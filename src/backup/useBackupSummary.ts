import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useRuntime } from "../hooks/useRuntime";
import { formatInstant } from "../model/day";
import { backupWork } from "./backupWork";
import { type Copy, listCopies } from "./copies";

export const ON_DEVICE_ONLY = "On this device only";

export function useBackupSummary(): {
  copies: Copy[];
  last: string;
  where: string | null;
  failed: boolean;
} {
  const runtime = useRuntime();
  const failed = useStore(backupWork(runtime).state, ({ failure }) => failure !== null);
  const { data, error } = useQuery({
    queryKey: ["backup-copies"],
    queryFn: () => listCopies(runtime),
    meta: { tables: ["backups"] },
  });
  const newest = data?.find(({ kind }) => kind === "backup");
  const without = error ? "The backups could not be listed" : data ? "No backup yet" : "Checking…";
  return {
    copies: data ?? [],
    last: newest ? `Last backup ${formatInstant(newest.createdAt)}` : without,
    where: newest ? ON_DEVICE_ONLY : null,
    failed,
  };
}
