import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { type MenuItem, MenuSheet } from "../components/MenuSheet";
import { useAction } from "../hooks/useAction";
import { useCopy } from "../hooks/useCopy";
import { useRuntime } from "../hooks/useRuntime";
import { abstractPageUrl, type PaperRef } from "../model/arxivId";
import type { Paper } from "../model/paper";
import { compilableTex } from "../tex/compilableTex";
import { bibliographyOf, learnInspireBibtex } from "./bibliography";
import { referenceOf } from "./citing";

type Props = { paper: Paper; wanted: PaperRef; open: boolean; onClose(): void };

export function CopySheet({ paper, wanted, open, onClose }: Props): ReactElement {
  const runtime = useRuntime();
  const { db, sharing } = runtime;
  const copy = useCopy();
  const share = useAction(() => sharing.sendLink(abstractPageUrl(wanted)));
  useQuery({
    queryKey: ["inspire-bibtex", paper.arxivId],
    queryFn: ({ signal }) => learnInspireBibtex(runtime, paper.arxivId, signal),
  });
  const copyBibtex = useAction(async () => {
    const { bibtex, confirmation } = await bibliographyOf(db, [paper]);
    await copy(bibtex, confirmation);
  });
  const items: MenuItem[] = [
    {
      label: "Copy title",
      icon: "type",
      run: () => copy(compilableTex(paper.title), "Title copied"),
    },
    {
      label: "Copy abstract",
      icon: "align-left",
      run: () => copy(compilableTex(paper.abstract), "Abstract copied"),
    },
    { label: "Copy arXiv ID", icon: "hash", run: () => copy(paper.arxivId, "arXiv ID copied") },
    {
      label: "Copy reference",
      icon: "book-open",
      run: () => copy(referenceOf(paper), "Reference copied"),
    },
    { label: "Copy BibTeX", icon: "code", run: copyBibtex.run },
    { label: "Share link", icon: "share", run: share.run },
  ];
  return <MenuSheet open={open} title="Copy or share" items={items} onClose={onClose} />;
}
