import { sendPendingRecords } from "../account/pendingRecords";
import { useForeground } from "../hooks/useForeground";
import { useRuntime } from "../hooks/useRuntime";
import { backupWork } from "./backupWork";

/** Lets the first screen read the library before a backup does. */
const HEAD_START_MS = 2000;

export function DailyBackup(): null {
  const runtime = useRuntime();
  useForeground(async () => {
    await runtime.clock.sleep(HEAD_START_MS);
    void sendPendingRecords(runtime);
    await backupWork(runtime).backUpIfDue().catch(runtime.toasts.showError);
  });
  return null;
}
