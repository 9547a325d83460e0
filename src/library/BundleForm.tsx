import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "../components/Button";
import { Chip, ChipRow } from "../components/Chip";
import { Dot } from "../components/Dot";
import { Swatch } from "../components/Swatch";
import { TextField } from "../components/TextField";
import { useAction } from "../hooks/useAction";
import type { BundleFields } from "../model/bundle";
import { isFailure, messageOf } from "../model/failure";
import { BUNDLE_COLOURS } from "../styles/bundleColours";
import { projectsOf, useBundles } from "./useBundles";

type Props = {
  initial?: Partial<BundleFields>;
  submitLabel: string;
  onSubmit(fields: BundleFields): Promise<void>;
};

export function BundleForm({ initial, submitLabel, onSubmit }: Props): ReactElement {
  const bundles = useBundles();
  const unusedColour =
    BUNDLE_COLOURS.find(({ colour }) => !bundles?.some((bundle) => bundle.colour === colour)) ??
    BUNDLE_COLOURS[0];
  const [fields, setFields] = useState<BundleFields>({
    name: "",
    colour: unusedColour.colour,
    project: null,
    ...initial,
  });
  const [refusal, setRefusal] = useState<unknown>(null);
  const submit = useAction(() => onSubmit(fields), setRefusal);
  const problem = refusal ? messageOf(refusal) : null;
  const aboutProject = isFailure(refusal, "project");

  function edit(change: Partial<BundleFields>): void {
    setFields({ ...fields, ...change });
    setRefusal(null);
  }

  return (
    <>
      <TextField
        autoFocus
        label="Name"
        value={fields.name}
        error={aboutProject ? null : problem}
        onChangeText={(name) => edit({ name })}
        onSubmitEditing={() => submit.run()}
      />
      <View role="radiogroup" aria-label="Colour" style={{ flexDirection: "row" }}>
        {BUNDLE_COLOURS.map(({ name, colour }) => (
          <Swatch
            key={name}
            label={name}
            chosen={colour === fields.colour}
            onPress={() => edit({ colour })}
          >
            <Dot colour={colour} size={24} />
          </Swatch>
        ))}
      </View>
      <TextField
        label="Project"
        placeholder="Optional"
        value={fields.project ?? ""}
        error={aboutProject ? problem : null}
        onChangeText={(project) => edit({ project })}
        onSubmitEditing={() => submit.run()}
      />
      {projectsOf(bundles).length > 0 && (
        <ChipRow>
          {projectsOf(bundles).map((project) => (
            <Chip
              key={project}
              label={project}
              chosen={project === fields.project}
              onPress={() => edit({ project })}
            />
          ))}
        </ChipRow>
      )}
      <Button kind="primary" label={submitLabel} busy={submit.busy} onPress={submit.run} />
    </>
  );
}
