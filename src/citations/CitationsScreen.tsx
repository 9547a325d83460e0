import { useIsFocused } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "../components/Banner";
import { IconButton } from "../components/IconButton";
import { Notice } from "../components/Notice";
import { Screen } from "../components/Screen";
import { Segments } from "../components/Segments";
import { Sheet } from "../components/Sheet";
import { surfaces } from "../components/surfaces";
import { TopBar } from "../components/TopBar";
import { useAction } from "../hooks/useAction";
import { useForeground } from "../hooks/useForeground";
import { useOnline } from "../hooks/useOnline";
import { useRetryNotice } from "../hooks/useRetryNotice";
import { useRuntime } from "../hooks/useRuntime";
import { useStored } from "../hooks/useStored";
import { AuthorChooser } from "./AuthorChooser";
import { readAuthorReports, REPORT_TABLES } from "./authorReports";
import { citationRefresh } from "./citationRefresh";
import { ReportList, type Section } from "./ReportList";

const SECTIONS: { value: Section; label: string }[] = [
  { value: "profile", label: "Profiles" },
  { value: "watch", label: "Watchlist" },
  { value: "report", label: "Weekly report" },
];

const EMPTY_STATES = {
  profile: {
    title: "No profiles yet",
    detail: "Tap + to track your own or a colleague’s citations on INSPIRE.",
  },
  watch: {
    title: "Nobody on your watchlist",
    detail: "Tap +, or an author’s name on a paper, to follow their new papers and citations.",
  },
  report: {
    title: "Nothing to report yet",
    detail: "Add a profile or watch an author, and each week’s change shows here.",
  },
};

export function CitationsScreen(): ReactElement {
  const runtime = useRuntime();
  const { toasts } = runtime;
  const { refresh } = citationRefresh(runtime);
  const focused = useIsFocused();
  const online = useOnline();
  const [section, setSection] = useState<Section>("profile");
  const [adding, setAdding] = useState(false);
  const all = useStored({
    key: ["author-reports"],
    tables: REPORT_TABLES,
    read: readAuthorReports,
  });
  const reports = all?.filter(({ kinds }) => section === "report" || kinds.includes(section));
  const kind = section === "watch" ? "watch" : "profile";
  const addLabel = kind === "watch" ? "Add author" : "Add profile";

  const attended = focused && online;
  useForeground(() => attended && refresh().catch(toasts.showError), attended);
  const refreshNow = useAction(async () => {
    if ((await refresh()) === 0)
      toasts.show("Up to date. INSPIRE is checked at most every 12 hours.");
  });

  return (
    <Screen>
      <TopBar title="Citations">
        <IconButton
          icon="refresh-cw"
          label="Refresh"
          disabled={!online || !all?.length}
          onPress={refreshNow.run}
        />
        <IconButton icon="plus" label={addLabel} onPress={() => setAdding(true)} />
      </TopBar>
      <View style={[surfaces.column, surfaces.stack]}>
        <Segments options={SECTIONS} value={section} onChange={setSection} />
        {online ? (
          <RefreshProgress />
        ) : (
          <Banner icon="wifi-off" text="Offline. These are the last results." />
        )}
      </View>
      {reports?.length === 0 ? (
        <Notice icon="trending-up" {...EMPTY_STATES[section]} />
      ) : (
        <ReportList key={section} section={section} reports={reports ?? []} />
      )}
      <Sheet open={adding} title={addLabel} onClose={() => setAdding(false)}>
        <AuthorChooser kind={kind} onDone={() => setAdding(false)} />
      </Sheet>
    </Screen>
  );
}

function RefreshProgress(): ReactElement | null {
  const progress = useStore(citationRefresh(useRuntime()).state, (state) => state.progress);
  const retryNotice = useRetryNotice("inspirehep.net");
  return (
    progress && (
      <Banner
        busy
        text={`Checking INSPIRE… ${progress.done + 1} of ${progress.total}${retryNotice ? `\n${retryNotice}` : ""}`}
      />
    )
  );
}
