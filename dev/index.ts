import "../src/prelude";
import "./standIns/coveredScreens.css";
import { exportFontUri } from "../src/device/exportFonts";
import { portableServices } from "../src/device/portableServices";
import PdfEngine from "../src/pdf/PdfEngine";
import { start } from "../src/start";
import { deviceBackupStore } from "../src/storage/deviceBackupStore";
import { serverBackupStore } from "./standIns/backupStore";
import { localBilling } from "./standIns/billing";
import { BrowserPager } from "./standIns/BrowserPager";
import { BrowserWebPage } from "./standIns/BrowserWebPage";
import { previewClock } from "./standIns/clock";
import { emulatedCloud } from "./standIns/cloud";
import { browserFiles } from "./standIns/files";
import { browserNetwork } from "./standIns/network";
import { previewSettings } from "./standIns/settings";
import { browserSharing } from "./standIns/sharing";

const { backupsOnDevice, emulators } = previewSettings;

start({
  ...portableServices,
  files: browserFiles,
  readFont: async (name) => (await fetch(await exportFontUri(name))).bytes(),
  network: browserNetwork,
  clock: previewClock,
  sharing: browserSharing,
  openLink: async (url) => window.open(url, "_blank", "noopener"),
  storePage: "https://example.org/daysheaf",
  thump: () => {},
  backupStore: backupsOnDevice
    ? deviceBackupStore(browserFiles)
    : serverBackupStore(browserFiles, location.origin),
  cloud: emulators ? emulatedCloud(emulators) : null,
  billing: localBilling(portableServices.keyValues, previewClock),
  Pager: BrowserPager,
  WebPage: BrowserWebPage,
  PdfEngine,
});
