import type { ReactElement } from "react";

import { Notice } from "../components/Notice";
import { Screen } from "../components/Screen";
import { TopBar } from "../components/TopBar";
import { findClip } from "../db/repositories/clips";
import { goBack } from "../hooks/goBack";
import { useStored } from "../hooks/useStored";
import { InkDesk } from "../ink/InkDesk";
import { useInkSession } from "../ink/useInkSession";
import { ClipControls } from "./ClipControls";

export function ClipScreen({ clipId }: { clipId: string }): ReactElement {
  const clip = useStored({
    key: ["clip", clipId],
    tables: ["clips"],
    read: (sql) => findClip(sql, clipId),
  });
  const { session, failure } = useInkSession(clipId);

  if (clip && (session || failure)) {
    return (
      <InkDesk
        clip={clip}
        session={session}
        viewControls={(desk) => <ClipControls clip={clip} inkFailure={failure} desk={desk} />}
      />
    );
  }
  return (
    <Screen>
      <TopBar onBack={goBack} />
      {clip === null && <Notice icon="paperclip" title="This clip is no longer in your library" />}
    </Screen>
  );
}
