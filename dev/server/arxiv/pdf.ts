import { versionedId } from "../../../src/model/arxivId";
import { samplePdf } from "../../samples/paperPdf";
import { paperFile } from "./paperPages";

export const arxivPdf = paperFile(async (paper) => {
  const bytes = Buffer.from(await samplePdf(paper));
  return new Response(bytes, {
    headers: {
      "content-type": "application/pdf",
      "content-length": String(bytes.length),
      "content-disposition": `inline; filename="${versionedId(paper).split("/").at(-1)}.pdf"`,
    },
  });
});
