import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "../components/Button";
import { Chip, ChipRow } from "../components/Chip";
import { Screen } from "../components/Screen";
import { SearchField } from "../components/SearchField";
import { surfaces } from "../components/surfaces";
import { Text } from "../components/Text";
import { TopBar } from "../components/TopBar";
import { saveFollowedSubjects } from "../db/repositories/subjects";
import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import { useSetting } from "../hooks/useSetting";
import { toggled } from "../model/lists";
import { routes } from "../model/routes";
import { ONBOARDED } from "./feedSettings";
import { SubjectList } from "./SubjectList";
import { SubjectOrderSheet } from "./SubjectOrderSheet";
import { useFollowedCodes } from "./useFollowedCodes";

export function SubjectsScreen(): ReactElement {
  const { db, clock } = useRuntime();
  const followed = useFollowedCodes();
  const [onboarded, setOnboarded] = useSetting(ONBOARDED);
  const [query, setQuery] = useState("");
  const [ordering, setOrdering] = useState(false);
  const [edited, setEdited] = useState<string[] | null>(null);
  const chosen = edited ?? followed;

  const finish = useAction(async () => {
    if (edited) await saveFollowedSubjects(db, edited, clock.now());
    setOnboarded(true);
    router.dismissTo("/");
  });

  function restore(): void {
    // The backup's subjects then show here, and Done keeps them.
    setEdited(null);
    router.push(routes.backups);
  }

  if (!chosen) return <Screen />;
  const toggle = (code: string): void => setEdited(toggled(chosen, code));
  return (
    <Screen>
      <TopBar title="Subjects">
        <Button label="Done" kind="primary" busy={finish.busy} onPress={finish.run} />
      </TopBar>
      <View style={[surfaces.column, surfaces.stack]}>
        <SearchField label="Search subjects" value={query} onChangeText={setQuery} />
        <ChipRow>
          {chosen.length === 0 && (
            <Text variant="label" tone="second">
              {onboarded === false
                ? "Choose what you read, or"
                : "Choose the listings that you read."}
            </Text>
          )}
          {chosen.length === 0 && onboarded === false && (
            <Chip
              label="Restore"
              aria-label="Restore a backup"
              icon="rotate-ccw"
              onPress={restore}
            />
          )}
          {chosen.length > 1 && (
            <Chip label="Reorder" icon="menu" onPress={() => setOrdering(true)} />
          )}
          {chosen.map((code) => (
            <Chip
              key={code}
              chosen
              label={code}
              aria-label={`Unfollow ${code}`}
              icon="x"
              onPress={() => toggle(code)}
            />
          ))}
        </ChipRow>
      </View>
      <SubjectList query={query} chosen={chosen} onToggle={toggle} />
      <SubjectOrderSheet
        open={ordering}
        codes={chosen}
        onChange={setEdited}
        onClose={() => setOrdering(false)}
      />
    </Screen>
  );
}
