import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "../components/Banner";
import { ConfirmSheet } from "../components/ConfirmSheet";
import { FootSpace } from "../components/Screen";
import { surfaces } from "../components/surfaces";
import { untrackAuthor } from "../db/repositories/authors";
import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import type { TrackingKind } from "../model/citations";
import { space } from "../styles/tokens";
import type { AuthorReport } from "./authorReports";
import { AuthorSummary } from "./AuthorSummary";
import { citationRefresh } from "./citationRefresh";
import { InspirePapers } from "./InspirePapers";

export type Section = TrackingKind | "report";

export function ReportList({
  section,
  reports,
}: {
  section: Section;
  reports: AuthorReport[];
}): ReactElement {
  const runtime = useRuntime();
  const { state, refresh } = citationRefresh(runtime);
  const failures = useStore(state, (now) => now.failures);
  const retry = useAction(refresh);
  const [leaving, setLeaving] = useState({ open: false, inspireId: "", name: "" });
  const close = (): void => setLeaving({ ...leaving, open: false });
  const remove = useAction(async () => {
    if (section !== "report") await untrackAuthor(runtime.db, leaving.inspireId, section);
    close();
  });

  return (
    <>
      <FlashList
        data={reports}
        keyExtractor={({ author }) => author.inspireId}
        ListFooterComponent={FootSpace}
        renderItem={({ item: report }) => (
          <View style={[surfaces.column, { paddingTop: space.md }]}>
            <View key={report.author.inspireId} testID="author-card" style={surfaces.card}>
              <AuthorSummary
                report={report}
                onRemove={
                  section === "report"
                    ? undefined
                    : () => setLeaving({ ...report.author, open: true })
                }
              />
              {report.author.inspireId in failures && (
                <Banner
                  tone="danger"
                  text={`Not checked. ${failures[report.author.inspireId]}`}
                  action={{ label: "Retry", run: retry.run }}
                />
              )}
              {section === "watch" && report.totals.length > 0 && (
                <InspirePapers noun="new paper" papers={report.newPapers} />
              )}
              {section === "report" && report.totals.length > 0 && (
                <InspirePapers noun="newly citing paper" papers={report.citingPapers} />
              )}
            </View>
          </View>
        )}
      />
      <ConfirmSheet
        destructive
        open={leaving.open}
        title={`Remove ${leaving.name}?`}
        detail="Their citation history goes too, unless they are also on your other list."
        confirmLabel="Remove"
        onConfirm={remove.run}
        onCancel={close}
      />
    </>
  );
}
