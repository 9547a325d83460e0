import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { CheckMark } from "../components/CheckMark";
import { Sheet } from "../components/Sheet";
import { Text } from "../components/Text";
import { addToBundle, listBundleIdsOf, removeFromBundle } from "../db/repositories/bundles";
import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import { useStored } from "../hooks/useStored";
import type { BundleFields } from "../model/bundle";
import { BundleForm } from "./BundleForm";
import { bundlePrompt } from "./bundlePrompt";
import { BundleRow } from "./BundleRow";
import { createBundle, refusedBundle } from "./createBundle";
import { useBundles } from "./useBundles";

export function AddToBundleSheet(): ReactElement {
  const prompt = bundlePrompt(useRuntime());
  const { open, arxivId } = useStore(prompt);
  const close = (): void => prompt.setState({ open: false });
  return (
    <Sheet open={open} title="Add to bundle" onClose={close}>
      <BundleChoices key={arxivId} arxivId={arxivId} onRefused={close} />
    </Sheet>
  );
}

function BundleChoices({
  arxivId,
  onRefused,
}: {
  arxivId: string;
  onRefused(): void;
}): ReactElement {
  const runtime = useRuntime();
  const { db, clock } = runtime;
  const refused = useStore(refusedBundle(runtime));
  const bundles = useBundles();
  const [creating, setCreating] = useState(false);
  const holders =
    useStored({
      key: ["bundles-of", arxivId],
      tables: ["bundle_items"],
      read: (sql) => listBundleIdsOf(sql, arxivId),
    }) ?? [];
  const toggle = useAction((id: string) =>
    holders.includes(id)
      ? removeFromBundle(db, id, arxivId)
      : addToBundle(db, id, arxivId, clock.now()),
  );

  async function create(fields: BundleFields): Promise<void> {
    if (await createBundle(runtime, fields, arxivId)) setCreating(false);
    else onRefused();
  }

  if (creating)
    return <BundleForm initial={refused ?? {}} submitLabel="Create" onSubmit={create} />;
  return (
    <>
      {bundles?.length === 0 && (
        <Text tone="second">A bundle keeps the papers of one topic together.</Text>
      )}
      <Card>
        {bundles?.map((bundle) => {
          const checked = holders.includes(bundle.id);
          return (
            <BundleRow
              key={bundle.id}
              bundle={bundle}
              role="checkbox"
              aria-checked={checked}
              trailing={<CheckMark checked={checked} />}
              onPress={() => toggle.run(bundle.id)}
            />
          );
        })}
      </Card>
      <Button icon="plus" label="New bundle" onPress={() => setCreating(true)} />
    </>
  );
}
