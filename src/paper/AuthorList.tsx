import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { WatchAuthorSheet } from "../citations/WatchAuthorSheet";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { size, space } from "../styles/tokens";
import { texToPlainText } from "../tex/texToRuns";

const FIRST_SHOWN = 4;
const MORE_SHOWN = 100;

export function AuthorList({ authors }: { authors: string[] }): ReactElement {
  const [chosen, setChosen] = useState({ name: "", open: false });
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <View style={styles.names}>
      {authors
        .slice(0, shown)
        .map(texToPlainText)
        .map((name, place) => (
          <Tappable
            key={place}
            testID="author-name"
            onPress={() => setChosen({ name, open: true })}
            style={styles.target}
          >
            <Text tone="second" style={styles.name}>
              {name}
            </Text>
          </Tappable>
        ))}
      {authors.length > shown && (
        <Tappable onPress={() => setShown(shown + MORE_SHOWN)} style={styles.target}>
          <Text variant="action">{`${authors.length - shown} more`}</Text>
        </Tappable>
      )}
      <WatchAuthorSheet {...chosen} onClose={() => setChosen({ ...chosen, open: false })} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  names: { flexDirection: "row", flexWrap: "wrap", columnGap: space.lg, marginVertical: -space.sm },
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: "100%",
    justifyContent: "center",
  },
  name: { textDecorationLine: "underline", textDecorationColor: theme.colors.edge },
}));
