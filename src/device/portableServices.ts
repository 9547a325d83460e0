import { openAsync } from "@op-engineering/op-sqlite";
import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";

import type { Services } from "../services/services";

/** The services whose libraries run on phones and in a browser alike, so both entries use them. */
export const portableServices: Pick<Services, "connectSql" | "keyValues" | "newId" | "deviceName"> =
  {
    connectSql: (name) => openAsync({ name: `${name}.sqlite` }),
    keyValues: AsyncStorage,
    newId: randomUUID,
    deviceName: Constants.deviceName ?? "Unnamed device",
  };
