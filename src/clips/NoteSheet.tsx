import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../components/Button";
import { MathText } from "../components/MathText";
import { Sheet } from "../components/Sheet";
import { surfaces } from "../components/surfaces";
import { Text } from "../components/Text";
import { TextField } from "../components/TextField";
import { saveNote } from "../db/repositories/clips";
import { useRuntime } from "../hooks/useRuntime";
import { type Clip, NOTE_LIMIT, noteLength } from "../model/clip";
import { messageOf } from "../model/failure";
import { countOf, formatCount } from "../model/wording";
import { space } from "../styles/tokens";

/** Every edit is stored as it is typed, so closing the sheet or the app loses nothing. */
export function NoteSheet({
  clip,
  open,
  onClose,
}: {
  clip: Clip;
  open: boolean;
  onClose(): void;
}): ReactElement {
  const { db, clock } = useRuntime();
  const [typed, setTyped] = useState<string | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const text = typed ?? clip.overlongNote ?? clip.note;
  const length = noteLength(text);
  const excess = length - NOTE_LIMIT;

  async function store(edited: string): Promise<boolean> {
    setTyped(edited);
    const problem = await saveNote(db, clip.id, edited, clock.now()).then(
      () => null,
      (error) => `The note is not saved. ${messageOf(error)}`,
    );
    setFailure(problem);
    return problem === null;
  }

  async function save(): Promise<void> {
    if (typed === null || (await store(typed))) onClose();
  }

  return (
    <Sheet
      open={open}
      title={`Note on page ${clip.pageNumber}`}
      onClose={onClose}
      onClosed={() => failure ?? setTyped(null)}
      footer={
        <View style={surfaces.row}>
          <Text
            variant="fact"
            tone={excess > 0 ? "danger" : "muted"}
            style={surfaces.fill}
          >{`${formatCount(length)} / ${formatCount(NOTE_LIMIT)}`}</Text>
          <Button kind="primary" label="Save" disabled={excess > 0} onPress={save} />
        </View>
      }
    >
      <TextField
        multiline
        autoFocus
        label="Note"
        placeholder="Why this page matters. $…$ shows as maths."
        value={text}
        error={
          failure ??
          (excess > 0
            ? `Remove ${countOf(excess, "character")} to save it. Until then it is kept as a draft.`
            : null)
        }
        onChangeText={store}
        style={styles.field}
      />
      {excess <= 0 && text.includes("$") && (
        <View style={[surfaces.card, styles.preview]}>
          <MathText isNote source={text} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { height: 132, textAlignVertical: "top" },
  preview: { padding: space.lg },
});
