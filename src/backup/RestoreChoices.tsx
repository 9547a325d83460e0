import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { accountSession } from "../account/session";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Card, CardHeading } from "../components/Card";
import { ListRow } from "../components/ListRow";
import { useRuntime } from "../hooks/useRuntime";
import { formatInstant } from "../model/day";
import { factLine, formatBytes } from "../model/wording";
import type { Copy } from "./copies";

/** The stored copies, then the account's records of copies that are elsewhere, for which a file is asked. */
export function RestoreChoices({
  copies,
  onChoose,
}: {
  copies: Copy[];
  onChoose(copyId: string | null): void;
}): ReactElement {
  const runtime = useRuntime();
  const records = useQuery({
    queryKey: ["backup-records"],
    queryFn: async () =>
      (await accountSession(runtime).asUser((account) => account.listRecords())) ?? [],
    gcTime: 0,
  });
  const elsewhere = records.data?.filter(({ id }) => !copies.some((copy) => copy.id === id)) ?? [];
  return (
    <>
      <Card>
        {copies.map(({ id, kind, createdAt, sizeBytes }) => (
          <ListRow
            key={id}
            testID="backup-choice"
            icon={kind === "safety" ? "shield" : "archive"}
            title={formatInstant(createdAt)}
            detail={factLine(
              kind === "safety" && "Safety copy, before a restore",
              formatBytes(sizeBytes),
            )}
            onPress={() => onChoose(id)}
          />
        ))}
      </Card>
      {elsewhere.length > 0 && <CardHeading>In your account, not on this device</CardHeading>}
      <Card>
        {elsewhere.map(({ id, createdAt, deviceName, sizeBytes }) => (
          <ListRow
            key={id}
            testID="backup-choice"
            icon="folder"
            title={formatInstant(createdAt)}
            detail={factLine(deviceName, formatBytes(sizeBytes), "Choose its saved file")}
            onPress={() => onChoose(null)}
          />
        ))}
      </Card>
      {records.isFetching && <Banner busy text="Checking your account…" />}
      {records.error && (
        <Banner
          tone="danger"
          text={`Your account’s backups could not be listed. ${records.error.message}`}
          action={{ label: "Retry", run: records.refetch }}
        />
      )}
      {records.isSuccess && copies.length + elsewhere.length === 0 && (
        <>
          <Banner text="There is no backup on this device." />
          <Button label="Choose a saved file" onPress={() => onChoose(null)} />
        </>
      )}
    </>
  );
}
