import "../src/prelude";
import { exportFontUri } from "../src/device/exportFonts";
import { portableServices } from "../src/device/portableServices";
import PdfEngine from "../src/pdf/PdfEngine";
import { start } from "../src/start";
import { previewBackupStore } from "./standIns/backupStore";
import { localBilling } from "./standIns/billing";
import { BrowserPager } from "./standIns/BrowserPager";
import { BrowserWebPage } from "./standIns/BrowserWebPage";
import { previewClock } from "./standIns/clock";
import { browserFiles } from "./standIns/files";
import { browserNetwork } from "./standIns/network";
import { browserSharing } from "./standIns/sharing";

start({
  ...portableServices,
  files: browserFiles,
  readFont: async (name) => (await fetch(await exportFontUri(name))).bytes(),
  network: browserNetwork,
  clock: previewClock,
  sharing: browserSharing,
  openLink: async (url) => window.open(url, "_blank", "noopener"),
  thump: () => {},
  backupStore: previewBackupStore(browserFiles),
  billing: localBilling(portableServices.keyValues, previewClock, browserNetwork),
  Pager: BrowserPager,
  WebPage: BrowserWebPage,
  PdfEngine,
});
