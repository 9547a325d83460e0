import type { ReactElement } from "react";

import { Card } from "../components/Card";
import { ListRow } from "../components/ListRow";
import { Text } from "../components/Text";
import { sumCachedBytes } from "../db/repositories/cachedPdfs";
import { sumImageBytes } from "../db/repositories/images";
import { useAction } from "../hooks/useAction";
import { useRuntime } from "../hooks/useRuntime";
import { useStored } from "../hooks/useStored";
import { formatBytes } from "../model/wording";
import { trimPdfCache } from "../reader/trimPdfCache";

export function StorageCard(): ReactElement {
  const runtime = useRuntime();
  const papers =
    useStored({ key: ["pdf-bytes"], tables: ["cached_pdfs"], read: sumCachedBytes }) ?? 0;
  const clips = useStored({ key: ["image-bytes"], tables: ["images"], read: sumImageBytes }) ?? 0;
  const clear = useAction(async () => {
    await trimPdfCache(runtime, 0);
    runtime.toasts.show(`${formatBytes(papers - (await sumCachedBytes(runtime.db)))} cleared`);
  });
  return (
    <Card>
      <ListRow
        icon="paperclip"
        title="Clip images"
        trailing={
          <Text variant="fact" tone="second">
            {formatBytes(clips)}
          </Text>
        }
      />
      <ListRow
        icon="file-text"
        title="Downloaded papers"
        trailing={
          <Text variant="fact" tone="second">
            {formatBytes(papers)}
          </Text>
        }
      />
      <ListRow
        icon="trash-2"
        title="Clear downloaded papers"
        detail="Clipped papers and those in Read Next stay"
        onPress={clear.run}
      />
    </Card>
  );
}
