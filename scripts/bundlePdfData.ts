// The page renderer has no network or file access, so pdf.js's fonts and decoders travel in its bundle.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, dirname, join } from "node:path";

const pdfjs = dirname(require.resolve("pdfjs-dist/package.json"));
const fonts = readdirSync(join(pdfjs, "standard_fonts"))
  .filter((name) => !name.startsWith("LICENSE"))
  .map((name) => `standard_fonts/${name}`);
const entries = [...fonts, "wasm/openjpeg.wasm", "wasm/jbig2.wasm"].map((file) => [
  basename(file),
  readFileSync(join(pdfjs, file), "base64"),
]);

writeFileSync(
  join(__dirname, "../src/pdf/bundledData.json"),
  JSON.stringify(Object.fromEntries(entries)),
);
