import { type ReactElement, useState } from "react";

import { Button } from "../components/Button";
import { Sheet } from "../components/Sheet";
import { Text } from "../components/Text";
import { AuthorChooser } from "./AuthorChooser";

export function WatchAuthorSheet({
  name,
  open,
  onClose,
}: {
  name: string;
  open: boolean;
  onClose(): void;
}): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <Sheet open={open} title={name} onClose={onClose} onClosed={() => setChoosing(false)}>
      {choosing ? (
        <AuthorChooser key={name} kind="watch" name={name} onDone={onClose} />
      ) : (
        <>
          <Text tone="second">Follow their new papers and citations through INSPIRE.</Text>
          <Button
            kind="primary"
            icon="eye"
            label="Watch author"
            onPress={() => setChoosing(true)}
          />
        </>
      )}
    </Sheet>
  );
}
