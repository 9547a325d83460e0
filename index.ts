import "./src/prelude";
import "./src/device/textDecoder";
import Constants from "expo-constants";
import { File } from "expo-file-system";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { deviceCloud } from "./src/device/cloud";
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
  storePage: Platform.select({
    ios: Constants.expoConfig?.ios?.appStoreUrl,
    android: Constants.expoConfig?.android?.playStoreUrl,
  }),
  billing: null,
  cloud: deviceCloud(),
  Pager: DevicePager,
  WebPage: DeviceWebPage,
  PdfEngine,
});
