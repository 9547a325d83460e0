import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Chip, ChipRow } from "../components/Chip";
import { IconButton } from "../components/IconButton";
import { ListRow } from "../components/ListRow";
import { Sheet } from "../components/Sheet";
import { Text } from "../components/Text";
import { TextField } from "../components/TextField";
import type { CachedPdf } from "../db/repositories/cachedPdfs";
import { useRuntime } from "../hooks/useRuntime";
import { space } from "../styles/tokens";
import { DrawnAhead } from "./DrawnAhead";
import { pdfRenderer } from "./pdfRenderer";

/** A drawing cannot be stopped, so a number's first digits should not start one. */
const TYPING_PAUSE_MS = 250;

type ContentsProps = {
  pdf: CachedPdf;
  page: number;
  clippedPages: number[];
  onChoose(page: number): void;
};

export function ContentsSheet({
  open,
  onClose,
  ...props
}: ContentsProps & { open: boolean; onClose(): void }): ReactElement {
  return (
    <Sheet open={open} title="Contents" onClose={onClose}>
      <PageJump {...props} />
      <Outline {...props} />
    </Sheet>
  );
}

function PageJump({ pdf, page, clippedPages, onChoose }: ContentsProps): ReactElement {
  const { pageCount } = pdf;
  const [typed, setTyped] = useState("");
  const [refused, setRefused] = useState(false);
  const [likely, setLikely] = useState<number | null>(null);
  const number = Number(typed);
  const wanted = Number.isInteger(number) && number >= 1 && number <= pageCount ? number : null;

  useEffect(() => {
    const timer = setTimeout(() => setLikely(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  function go(): void {
    if (wanted) onChoose(wanted);
    else setRefused(true);
  }

  return (
    <>
      {likely !== null && <DrawnAhead file={pdf} page={likely} />}
      <TextField
        label="Page number"
        placeholder={`1 to ${pageCount}`}
        inputMode="numeric"
        value={typed}
        error={refused ? `Type a page from 1 to ${pageCount}.` : null}
        onChangeText={setTyped}
        onSubmitEditing={go}
        beside={
          <>
            <Button label="Go" kind="primary" onPress={go} />
            <IconButton
              icon="chevron-left"
              label="Previous page"
              disabled={page === 1}
              onPress={() => onChoose(page - 1)}
            />
            <IconButton
              icon="chevron-right"
              label="Next page"
              disabled={page === pageCount}
              onPress={() => onChoose(page + 1)}
            />
          </>
        }
      />
      {clippedPages.length > 0 && (
        <ChipRow>
          {clippedPages.map((clipped) => (
            <Chip
              key={clipped}
              icon="paperclip"
              label={`p. ${clipped}`}
              aria-label={`Clipped p. ${clipped}`}
              onPress={() => onChoose(clipped)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

function Outline({ pdf, onChoose }: ContentsProps): ReactElement {
  const runtime = useRuntime();
  const { data, error } = useQuery({
    queryKey: ["pdf-outline", pdf.path],
    queryFn: () => pdfRenderer(runtime).ask({ kind: "outline", file: pdf }),
  });
  if (error) return <Banner tone="danger" text={error.message} />;
  if (!data) return <Banner busy text="Reading the outline…" />;
  if (data.length === 0) return <Banner text="This PDF has no outline" />;
  return (
    <Card>
      {data.map(({ title, page, depth }, place) => (
        <ListRow
          key={place}
          title={title}
          leading={depth > 0 && <View style={{ width: (depth - 1) * space.lg }} />}
          trailing={
            <Text variant="fact" tone="muted">
              {page}
            </Text>
          }
          onPress={() => onChoose(page)}
        />
      ))}
    </Card>
  );
}
