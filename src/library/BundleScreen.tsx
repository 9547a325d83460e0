import { type ReactElement, useState } from "react";

import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ConfirmSheet } from "../components/ConfirmSheet";
import { IconButton } from "../components/IconButton";
import { Notice } from "../components/Notice";
import { Screen } from "../components/Screen";
import { Sheet } from "../components/Sheet";
import { TopBar } from "../components/TopBar";
import {
  deleteBundle,
  moveToBundle,
  removeFromBundle,
  updateBundle,
} from "../db/repositories/bundles";
import { bundleShelf, listShelfPapers } from "../db/repositories/shelves";
import { goBack } from "../hooks/goBack";
import { useAction } from "../hooks/useAction";
import { useCopy } from "../hooks/useCopy";
import { useRuntime } from "../hooks/useRuntime";
import type { Bundle } from "../model/bundle";
import { bibliographyOf } from "../paper/bibliography";
import { BundleForm } from "./BundleForm";
import { BundleRow } from "./BundleRow";
import { ShelfList } from "./ShelfList";
import { useBundles } from "./useBundles";

export function BundleScreen({ bundleId }: { bundleId: string }): ReactElement {
  const bundles = useBundles();
  const bundle = bundles?.find(({ id }) => id === bundleId);
  if (bundles && bundle)
    return <BundlePapers bundle={bundle} others={bundles.filter((other) => other !== bundle)} />;
  return (
    <Screen>
      <TopBar onBack={goBack} />
      {bundles && <Notice icon="folder" title="This bundle is no longer in your library" />}
    </Screen>
  );
}

function BundlePapers({ bundle, others }: { bundle: Bundle; others: Bundle[] }): ReactElement {
  const { db, clock, toasts } = useRuntime();
  const copy = useCopy();
  const [sheet, setSheet] = useState<"edit" | "delete" | "move" | null>(null);
  const [movingId, setMovingId] = useState("");
  const shelf = bundleShelf(bundle.id);
  const close = (): void => setSheet(null);

  const copyBibtex = useAction(async () => {
    const { bibtex, confirmation } = await bibliographyOf(db, await listShelfPapers(db, shelf));
    await copy(bibtex, confirmation);
  });
  const removePaper = useAction((arxivId: string) => removeFromBundle(db, bundle.id, arxivId));
  const remove = useAction(() => deleteBundle(db, bundle.id).then(goBack));
  const move = useAction(async (target: Bundle) => {
    await moveToBundle(db, movingId, bundle.id, target.id, clock.now());
    close();
    toasts.show(`Moved to ${target.name}`);
  });

  function startMoving(arxivId: string): void {
    setMovingId(arxivId);
    setSheet("move");
  }

  return (
    <Screen>
      <TopBar title={bundle.name} onBack={goBack}>
        <IconButton icon="edit-2" label="Edit bundle" onPress={() => setSheet("edit")} />
        <IconButton icon="trash-2" label="Delete" onPress={() => setSheet("delete")} />
      </TopBar>
      <ShelfList
        shelf={shelf}
        header={
          <Button icon="code" label="Copy BibTeX" busy={copyBibtex.busy} onPress={copyBibtex.run} />
        }
        empty={
          <Notice
            icon="folder"
            title="No papers yet"
            detail="Press and hold a paper in the feed, or tap Add to bundle on its page."
          />
        }
        menuFor={({ arxivId }) => [
          others.length > 0 && {
            label: "Move to another bundle",
            icon: "corner-up-right",
            run: () => startMoving(arxivId),
          },
          {
            label: "Remove",
            icon: "x-circle",
            destructive: true,
            run: () => removePaper.run(arxivId),
          },
        ]}
      />
      <Sheet open={sheet === "edit"} title="Edit bundle" onClose={close}>
        <BundleForm
          initial={bundle}
          submitLabel="Save"
          onSubmit={(fields) => updateBundle(db, bundle.id, fields).then(close)}
        />
      </Sheet>
      <Sheet open={sheet === "move"} title="Move to" onClose={close}>
        <Card>
          {others.map((other) => (
            <BundleRow key={other.id} bundle={other} onPress={() => move.run(other)} />
          ))}
        </Card>
      </Sheet>
      <ConfirmSheet
        destructive
        open={sheet === "delete"}
        title="Delete this bundle?"
        detail="Its papers and their clips stay in your library."
        confirmLabel="Delete bundle"
        onConfirm={remove.run}
        onCancel={close}
      />
    </Screen>
  );
}
