import { PDFDocument } from "@cantoo/pdf-lib";

import type { Services } from "../services/services";
import { addClipPage, type ExportedClip } from "./clipPage";
import { createTypeCase } from "./typeCase";

type Handout = { add(exported: ExportedClip): Promise<void>; finish(): Promise<Uint8Array> };

export async function startHandout(readFont: Services["readFont"]): Promise<Handout> {
  const pdf = await PDFDocument.create();
  pdf.setCreator("Daysheaf");
  const typeCase = createTypeCase(pdf, readFont);
  return {
    add: (exported) => addClipPage(pdf, typeCase, exported),
    finish: () => pdf.save({ useObjectStreams: false }),
  };
}
