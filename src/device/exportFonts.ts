import { Asset } from "expo-asset";

import type { ExportFont } from "../services/services";

const FONT_FILES: Record<ExportFont, number> = {
  text: require("dejavu-fonts-ttf/ttf/DejaVuSans.ttf"),
  maths: require("dejavu-fonts-ttf/ttf/DejaVuMathTeXGyre.ttf"),
  ideographs: require("@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf"),
};

/** Where a bundled font can be read. On Android this first copies it out of the app's package. */
export async function exportFontUri(name: ExportFont): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(FONT_FILES[name]).downloadAsync();
  return localUri ?? uri;
}
