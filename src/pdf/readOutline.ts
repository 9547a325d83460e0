import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

import type { OutlineItem } from "../services/pdfEngine";

type OutlineNode = NonNullable<Awaited<ReturnType<PDFDocumentProxy["getOutline"]>>>[number];

async function pageOf(pdf: PDFDocumentProxy, { dest }: OutlineNode): Promise<number> {
  const target = (typeof dest === "string" ? await pdf.getDestination(dest) : dest)?.[0];
  return 1 + (typeof target === "number" ? target : await pdf.getPageIndex(target));
}

export async function readOutline(pdf: PDFDocumentProxy): Promise<OutlineItem[]> {
  const items: OutlineItem[] = [];
  async function add(nodes: OutlineNode[], depth: number): Promise<void> {
    for (const node of nodes) {
      const page = await pageOf(pdf, node).catch(() => null);
      if (page) items.push({ title: node.title, page, depth });
      await add(node.items, depth + 1);
    }
  }
  await add((await pdf.getOutline()) ?? [], 0);
  return items;
}
