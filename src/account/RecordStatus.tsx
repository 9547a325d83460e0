import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Banner } from "../components/Banner";
import { listPendingRecords } from "../db/repositories/backups";
import { useRuntime } from "../hooks/useRuntime";
import { useStored } from "../hooks/useStored";
import { accountSession } from "./session";

/** Says so while a backup is not yet recorded in the user's account. */
export function RecordStatus(): ReactElement | null {
  const uid = useStore(accountSession(useRuntime()).state, ({ user }) => user?.uid ?? "");
  const pending = useStored({
    key: ["pending-records", uid],
    tables: ["pending_records"],
    read: (sql) => listPendingRecords(sql, uid),
  });
  const unsent = pending?.find(({ record }) => record !== null);
  if (!unsent) return null;
  return (
    <Banner
      icon="upload-cloud"
      tone="warning"
      text={`Pending: a backup is not yet recorded in your account. ${unsent.refusal ?? "It is tried again each time you open the app."}`}
    />
  );
}
