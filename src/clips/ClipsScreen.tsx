import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { MathText } from "../components/MathText";
import { Notice } from "../components/Notice";
import { FootSpace, Screen } from "../components/Screen";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { TopBar } from "../components/TopBar";
import { listClips } from "../db/repositories/clips";
import { useStored } from "../hooks/useStored";
import { routes } from "../model/routes";
import { space } from "../styles/tokens";
import { ClipImage } from "./ClipImage";

export function ClipsScreen(): ReactElement {
  const clips = useStored({ key: ["clips"], tables: ["clips"], read: listClips });
  return (
    <Screen>
      <TopBar title="Clips" />
      {clips?.length === 0 && (
        <Notice
          icon="paperclip"
          title="No clips yet"
          detail="Open a paper’s PDF and tap Clip page."
        />
      )}
      <FlashList
        data={clips}
        numColumns={2}
        ListFooterComponent={FootSpace}
        renderItem={({ item: clip }) => (
          <Tappable
            testID="clip-card"
            style={{ padding: space.lg, gap: space.xs }}
            onPress={() => router.push(routes.clip(clip.id))}
          >
            <ClipImage clip={clip} path={clip.thumbnailPath} />
            <MathText variant="action" numberOfLines={1} source={clip.note} />
            <Text
              variant="smallFact"
              tone="muted"
            >{`p. ${clip.pageNumber} · v${clip.version}`}</Text>
          </Tappable>
        )}
      />
    </Screen>
  );
}
