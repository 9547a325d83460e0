import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "../components/Button";
import { IconButton } from "../components/IconButton";
import { Notice } from "../components/Notice";
import { Screen } from "../components/Screen";
import { surfaces } from "../components/surfaces";
import { TopBar } from "../components/TopBar";
import { countClips } from "../db/repositories/clipCards";
import { EXPORT_LIMIT, OVER_EXPORT_LIMIT } from "../export/exportClips";
import { ExportSheet } from "../export/ExportSheet";
import { useRuntime } from "../hooks/useRuntime";
import { useStored } from "../hooks/useStored";
import { ThumbnailStudio } from "../ink/ThumbnailStudio";
import { toggled } from "../model/lists";
import { routes } from "../model/routes";
import { space } from "../styles/tokens";
import { ClipFilters, NO_FILTER } from "./ClipFilters";
import { ClipGrid } from "./ClipGrid";
import { DeleteClipsSheet } from "./DeleteClipsSheet";

export function ClipsScreen(): ReactElement {
  const { toasts } = useRuntime();
  const total = useStored({ key: ["clip-count"], tables: ["clips"], read: countClips });
  const [filter, setFilter] = useState(NO_FILTER);
  /** In the order chosen. Null outside Select mode. */
  const [chosen, setChosen] = useState<string[] | null>(null);
  const [sheet, setSheet] = useState<"export" | "delete" | null>(null);

  function press(id: string): void {
    if (!chosen) router.navigate(routes.clip(id));
    else if (toggled(chosen, id).length > EXPORT_LIMIT) toasts.showError(OVER_EXPORT_LIMIT);
    else setChosen(toggled(chosen, id));
  }

  if (total === 0) {
    return (
      <Screen>
        <TopBar title="Clips" />
        <Notice
          icon="paperclip"
          title="No clips yet"
          detail="Open a paper’s PDF and tap Clip page to keep a page with your notes."
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ThumbnailStudio />
      <TopBar title={chosen ? `${chosen.length} selected` : "Clips"}>
        <Button
          label={chosen ? "Cancel" : "Select"}
          onPress={() => setChosen(chosen ? null : [])}
        />
      </TopBar>
      {chosen && (
        <View style={[surfaces.column, surfaces.row, { paddingBottom: space.sm }]}>
          <Button
            kind="primary"
            icon="share"
            label="Share as PDF"
            disabled={chosen.length === 0}
            style={surfaces.fill}
            onPress={() => setSheet("export")}
          />
          <IconButton
            icon="trash-2"
            label="Delete"
            disabled={chosen.length === 0}
            onPress={() => setSheet("delete")}
          />
        </View>
      )}
      <ClipFilters filter={filter} total={total ?? 0} onChange={setFilter} />
      <ClipGrid filter={filter} chosen={chosen} onPress={press} />
      <ExportSheet
        clipIds={chosen ?? []}
        open={sheet === "export"}
        onClose={() => setSheet(null)}
      />
      <DeleteClipsSheet
        ids={chosen ?? []}
        open={sheet === "delete"}
        onDeleted={() => setChosen(null)}
        onClose={() => setSheet(null)}
      />
    </Screen>
  );
}
