import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "../../components/Button";
import { MathText } from "../../components/MathText";
import { Screen, ScreenScroll } from "../../components/Screen";
import { TopBar } from "../../components/TopBar";
import { findClip } from "../../db/repositories/clips";
import { goBack } from "../../hooks/goBack";
import { useStored } from "../../hooks/useStored";
import { routes } from "../../model/routes";
import { ClipImage } from "../ClipImage";

export function ClipScreen({ clipId }: { clipId: string }): ReactElement {
  const clip = useStored({
    key: ["clip", clipId],
    tables: ["clips"],
    read: (sql) => findClip(sql, clipId),
  });
  return (
    <Screen>
      <TopBar onBack={goBack} />
      {clip && (
        <ScreenScroll>
          <ClipImage clip={clip} path={clip.pageImagePath} />
          <MathText source={clip.note} />
          <Button
            label="Open paper at page"
            onPress={() => router.push(routes.pdf(clip, clip.pageNumber))}
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}
