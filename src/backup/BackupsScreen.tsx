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
import { Text } from "../components/Text";
import { TopBar } from "../components/TopBar";
import { goBack } from "../hooks/goBack";
import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import { formatInstant } from "../model/day";
import { countOf } from "../model/wording";
import { backupWork } from "./backupWork";
import { describeContents, type Manifest } from "./manifest";
import { RestoreChoices } from "./RestoreChoices";
import { useBackupSummary } from "./useBackupSummary";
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
  const { copies, last, where } = useBackupSummary();
  const { offer, problem, choose, answer, ...restoring } = useRestoring();
  const [listing, setListing] = useState(false);
  const backUp = useAction(work.backUpNow);
  const saveCopy = useAction(work.saveCopy);
  const busy = activity !== null || restoring.busy || saveCopy.busy;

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
            title={last}
            detail="Your library is backed up once a day, and the last 7 copies are kept."
          />
          {where !== null && (
            <ListRow
              icon="smartphone"
              title={where}
              detail="Deleting the app or losing the device loses these copies. Save one to Files to keep it safe."
            />
          )}
        </Card>
        <RecordStatus />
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
        {activity && (
          <>
            <Text variant="label" tone="second">{`${activity.label}… ${activity.percent}%`}</Text>
            <ProgressBar label={activity.label} fraction={activity.percent / 100} />
          </>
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
