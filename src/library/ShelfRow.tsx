import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "../components/Icon";
import { IconButton } from "../components/IconButton";
import { PaperRow } from "../components/PaperRow";
import { surfaces } from "../components/surfaces";
import { Text } from "../components/Text";
import type { ShelvedPaper } from "../db/repositories/shelves";
import { routes } from "../model/routes";
import { factLine } from "../model/wording";
import { size } from "../styles/tokens";

const STEPS = [
  { name: "up", label: "Move up" },
  { name: "down", label: "Move down" },
];

type Props = { paper: ShelvedPaper; onStep(step: number): void; onMenu(): void };

export function ShelfRow({
  paper: { arxivId, title, byline, done, downloaded, withdrawn },
  onStep,
  onMenu,
}: Props): ReactElement {
  return (
    <View testID={`shelf-row:${arxivId}`} style={[surfaces.card, styles.row]}>
      <PaperRow
        title={title}
        byline={byline}
        style={styles.paper}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === "up" ? -1 : 1)
        }
        onPress={() => router.navigate(routes.paper(arxivId))}
      >
        <View style={surfaces.row}>
          {done === 1 && <Icon name="check-circle" size={14} tone="success" />}
          <Text variant="smallFact" tone="muted" style={surfaces.fill}>
            {factLine(
              done === 1 && "Done",
              arxivId,
              withdrawn === 1 && "Withdrawn",
              downloaded === 1 && "Ready offline",
            )}
          </Text>
        </View>
      </PaperRow>
      <View>
        <IconButton icon="more-horizontal" label="More actions" look="bare" onPress={onMenu} />
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="menu" tone="muted" />
          </View>
        </Sortable.Handle>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  paper: { flex: 1, paddingRight: 0 },
  handle: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
});
