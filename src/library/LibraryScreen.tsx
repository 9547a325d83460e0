import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Card } from "../components/Card";
import { Chip, ChipRow } from "../components/Chip";
import { Icon } from "../components/Icon";
import { IconButton } from "../components/IconButton";
import { Notice } from "../components/Notice";
import { Screen, ScreenScroll } from "../components/Screen";
import { Segments } from "../components/Segments";
import { Sheet } from "../components/Sheet";
import { surfaces } from "../components/surfaces";
import { TopBar } from "../components/TopBar";
import { useRuntime } from "../hooks/useRuntime";
import { useSetting } from "../hooks/useSetting";
import type { BundleFields } from "../model/bundle";
import { routes } from "../model/routes";
import type { Setting } from "../storage/setting";
import { space } from "../styles/tokens";
import { BundleForm } from "./BundleForm";
import { BundleRow } from "./BundleRow";
import { createBundle, refusedBundle } from "./createBundle";
import { ReadNextList } from "./ReadNextList";
import { projectsOf, useBundles } from "./useBundles";

type Section = "readNext" | "bundles";

const SECTION: Setting<Section> = { key: "library-section", initial: "readNext" };
const SECTIONS: { value: Section; label: string }[] = [
  { value: "readNext", label: "Read Next" },
  { value: "bundles", label: "Bundles" },
];

export function LibraryScreen(): ReactElement {
  const runtime = useRuntime();
  const [section, setSection] = useSetting(SECTION);
  const [creating, setCreating] = useState(false);
  const [wantedProject, setProject] = useState<string | null>(null);
  const refused = useStore(refusedBundle(runtime));
  const bundles = useBundles();
  const projects = projectsOf(bundles);
  const project = projects.find((name) => name === wantedProject) ?? null;

  async function create(fields: BundleFields): Promise<void> {
    await createBundle(runtime, fields);
    setCreating(false);
    setSection("bundles");
    if (fields.project !== project) setProject(null);
  }

  return (
    <Screen>
      <TopBar title="Library">
        <IconButton icon="plus" label="New bundle" onPress={() => setCreating(true)} />
      </TopBar>
      <View style={[surfaces.column, { paddingBottom: space.sm }]}>
        <Segments options={SECTIONS} value={section ?? SECTION.initial} onChange={setSection} />
      </View>
      {section === "readNext" && <ReadNextList />}
      {section === "bundles" && bundles?.length === 0 && (
        <Notice
          icon="folder"
          title="No bundles yet"
          detail="A bundle keeps the papers of one topic together. Tap + to start one."
        />
      )}
      {section === "bundles" && bundles?.length !== 0 && (
        <ScreenScroll>
          {projects.length > 0 && (
            <ChipRow>
              {[null, ...projects].map((name) => (
                <Chip
                  key={name ?? ""}
                  label={name ?? "All projects"}
                  chosen={name === project}
                  onPress={() => setProject(name)}
                />
              ))}
            </ChipRow>
          )}
          <Card>
            {bundles
              ?.filter((bundle) => project === null || bundle.project === project)
              .map((bundle) => (
                <BundleRow
                  key={bundle.id}
                  testID="bundle-row"
                  bundle={bundle}
                  trailing={<Icon name="chevron-right" />}
                  onPress={() => router.navigate(routes.bundle(bundle.id))}
                />
              ))}
          </Card>
        </ScreenScroll>
      )}
      <Sheet open={creating} title="New bundle" onClose={() => setCreating(false)}>
        <BundleForm initial={refused ?? { project }} submitLabel="Create" onSubmit={create} />
      </Sheet>
    </Screen>
  );
}
