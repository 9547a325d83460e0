import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../components/Button";
import { FailureNotice } from "../components/Notice";
import { Screen } from "../components/Screen";
import { SearchField } from "../components/SearchField";
import { surfaces } from "../components/surfaces";
import { Text } from "../components/Text";
import { TopBar } from "../components/TopBar";
import { saveFollowedSubjects } from "../db/repositories/subjects";
import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import { useSetting } from "../hooks/useSetting";
import { space } from "../styles/tokens";
import { ONBOARDED } from "./onboarding";
import { SubjectList } from "./SubjectList";
import { useFollowedSubjects } from "./useFollowedSubjects";

export function SubjectsScreen(): ReactElement {
  const { db, clock } = useRuntime();
  const followed = useFollowedSubjects();
  const [, setOnboarded] = useSetting(ONBOARDED);
  const [query, setQuery] = useState("");
  const [edited, setEdited] = useState<string[] | null>(null);
  const chosen = edited ?? followed.data;

  const finish = useAction(async () => {
    if (edited) await saveFollowedSubjects(db, edited, clock.now());
    setOnboarded(true);
    router.dismissTo("/");
  });

  return (
    <Screen>
      <TopBar title="Subjects">
        <Button label="Done" kind="primary" busy={finish.busy} onPress={finish.run} />
      </TopBar>
      <View style={[surfaces.column, styles.intro]}>
        <Text variant="label" tone="second">
          Choose the listings you read. Each keeps arXiv’s own numbers.
        </Text>
        <SearchField label="Search subjects" value={query} onChangeText={setQuery} />
      </View>
      {followed.isError && (
        <FailureNotice
          title="Subjects could not be read"
          error={followed.error}
          onRetry={followed.refetch}
        />
      )}
      {chosen && <SubjectList query={query} chosen={chosen} onChange={setEdited} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.md, paddingBottom: space.sm },
});
