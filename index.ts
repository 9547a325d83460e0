import "./src/prelude";
import { File } from "expo-file-system";
import { openURL } from "expo-linking";

import { DevicePager } from "./src/device/DevicePager";
import { DeviceWebPage } from "./src/device/DeviceWebPage";
import { exportFontUri } from "./src/device/exportFonts";
import { deviceFiles } from "./src/device/files";
import { deviceNetwork } from "./src/device/network";
import { portableServices } from "./src/device/portableServices";
import { deviceSharing } from "./src/device/sharing";
import { thump } from "./src/device/thump";
import PdfEngine from "./src/pdf/PdfEngine";
import { systemClock } from "./src/services/clock";
import { start } from "./src/start";
import { deviceBackupStore } from "./src/storage/deviceBackupStore";

start({
  ...portableServices,
  files: deviceFiles,
  readFont: async (name) => new File(await exportFontUri(name)).bytes(),
  network: deviceNetwork(),
  clock: systemClock,
  sharing: deviceSharing,
  openLink: openURL,
  thump,
  backupStore: deviceBackupStore(deviceFiles),
  billing: null,
  Pager: DevicePager,
  WebPage: DeviceWebPage,
  PdfEngine,
});
