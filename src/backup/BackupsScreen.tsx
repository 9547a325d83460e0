import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { RecordStatus } from "../account/RecordStatus";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ConfirmSheet } from "../components/ConfirmSheet";
import { ListRow } from "../components/ListRow";
import { ProgressBar } from "../components/ProgressBar";
import { Screen, ScreenScroll } from "../components/Screen";
import { Sheet } from "../components/Sheet";
import { TopBar } from "../components/TopBar";
import { goBack } from "../hooks/goBack";
import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import { formatInstant } from "../model/day";
import { countOf } from "../model/wording";
import { backupWork } from "./backupWork";
import { describeContents, type Manifest } from "./manifest";
import { RestoreChoices } from "./RestoreChoices";
import { ON_DEVICE_ONLY, useBackupSummary } from "./useBackupSummary";
import { useRestoring } from "./useRestoring";

function describeOffer(manifest: Manifest): string {
  const origin = `This backup was made on ${manifest.deviceName}, ${formatInstant(manifest.createdAt)}.`;
  const lost = manifest.lostImages.length;
  const lacking = lost > 0 ? ` It lacks ${countOf(lost, "image")} that the device had lost.` : "";
  return `${origin} It holds ${describeContents(manifest)}.${lacking}\n\nYour present library is kept as a safety copy.`;
}

export function BackupsScreen(): ReactElement {
  const work = backupWork(useRuntime());
  const { activity, failure, omission } = useStore(work.state);
  const { copies, last } = useBackupSummary();
  const { offer, problem, choose, answer, ...restoring } = useRestoring();
  const [listing, setListing] = useState(false);
  const backUp = useAction(work.backUpNow);
  const saveCopy = useAction(work.saveCopy);
  // An automatic backup can start under a finger, so it neither disables nor moves the controls. A tap waits its turn.
  const busy = activity?.label === "Restoring" || backUp.busy || restoring.busy || saveCopy.busy;

  function chooseListed(copyId: string | null): void {
    setListing(false);
    choose(copyId);
  }

  return (
    <Screen>
      <TopBar title="Backups" onBack={goBack} />
      <ScreenScroll>
        <Card>
          <ListRow
            icon="clock"
            title={activity ? `${activity.label}… ${activity.percent}%` : last}
            detail="Your library is backed up once a day, and the last 7 copies are kept."
          />
          <ListRow
            icon="smartphone"
            title={ON_DEVICE_ONLY}
            detail="Deleting the app or losing the device loses these copies. Save one to Files to keep it safe."
          />
        </Card>
        {failure !== null && !busy && (
          <Banner
            tone="danger"
            text={`Backup failed. ${failure}`}
            action={{ label: "Retry", run: backUp.run }}
          />
        )}
        {omission !== null && failure === null && !busy && <Banner tone="danger" text={omission} />}
        {problem !== null && (
          <Card>
            <ListRow
              icon="alert-circle"
              tone="danger"
              title={problem}
              detail="Your library is unchanged."
            />
          </Card>
        )}
        <Button kind="primary" label="Back up now" disabled={busy} onPress={backUp.run} />
        <Card>
          <ListRow
            icon="rotate-ccw"
            title="Restore"
            disabled={busy}
            onPress={() => setListing(true)}
          />
          <ListRow
            icon="folder"
            title="Save copy to Files"
            disabled={busy}
            onPress={saveCopy.run}
          />
          <ListRow
            icon="download"
            title="Import from file"
            disabled={busy}
            onPress={() => choose(null)}
          />
        </Card>
        {activity && <ProgressBar label={activity.label} fraction={activity.percent / 100} />}
        <RecordStatus />
      </ScreenScroll>
      <Sheet open={listing} title="Choose a backup" onClose={() => setListing(false)}>
        <RestoreChoices copies={copies} onChoose={chooseListed} />
      </Sheet>
      <ConfirmSheet
        destructive
        open={offer.open}
        title="Replace your library?"
        detail={offer.archive ? describeOffer(offer.archive.manifest) : ""}
        confirmLabel="Restore this backup"
        onConfirm={() => answer(true)}
        onCancel={() => answer(false)}
      />
    </Screen>
  );
}
