import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { useStore } from "zustand";

import { accountSession } from "../account/session";
import { useBackupSummary } from "../backup/useBackupSummary";
import { usePlan } from "../billing/usePlan";
import { Card, CardHeading } from "../components/Card";
import { Icon } from "../components/Icon";
import { ListRow } from "../components/ListRow";
import { Screen, ScreenScroll } from "../components/Screen";
import { TopBar } from "../components/TopBar";
import { useFollowedCodes } from "../feed/useFollowedCodes";
import { useRuntime } from "../hooks/useRuntime";
import { routes } from "../model/routes";
import { factLine } from "../model/wording";
import { StorageCard } from "./StorageCard";

export function SettingsScreen(): ReactElement {
  const { user, problem } = useStore(accountSession(useRuntime()).state);
  const backups = useBackupSummary();
  const plan = usePlan();
  const subjects = useFollowedCodes();
  return (
    <Screen>
      <TopBar title="Settings" />
      <ScreenScroll>
        <Card>
          <LinkRow
            to="/account"
            icon="user"
            title="Account"
            detail={problem ?? user?.email ?? "Not signed in"}
            detailTone={problem ? "danger" : undefined}
          />
          <LinkRow
            to={routes.backups}
            icon="archive"
            title="Backups"
            detail={backups.failed ? "Backup failed" : factLine(backups.last, backups.where)}
            detailTone={backups.failed ? "danger" : undefined}
          />
          <LinkRow
            to="/subjects"
            icon="list"
            title="Subjects"
            detail={subjects?.join(", ") || "None followed"}
          />
          <LinkRow to="/subscription" icon="star" title="Subscription" detail={plan?.summary} />
          <LinkRow to="/about" icon="info" title="About" />
        </Card>
        <CardHeading>Storage used</CardHeading>
        <StorageCard />
      </ScreenScroll>
    </Screen>
  );
}

function LinkRow({ to, ...props }: ComponentProps<typeof ListRow> & { to: string }): ReactElement {
  return (
    <ListRow
      {...props}
      trailing={<Icon name="chevron-right" />}
      onPress={() => router.navigate(to)}
    />
  );
}
