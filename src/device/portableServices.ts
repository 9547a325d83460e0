import { openAsync } from "@op-engineering/op-sqlite";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fromByteArray } from "base64-js";
import Constants from "expo-constants";
import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";

import type { Services } from "../services/services";

/** The services whose libraries run on phones and in a browser alike, so both entries use them. */
export const portableServices: Pick<
  Services,
  "connectSql" | "keyValues" | "newId" | "sha256" | "deviceName"
> = {
  connectSql: (name) => openAsync({ name: `${name}.sqlite` }),
  keyValues: AsyncStorage,
  newId: randomUUID,
  async sha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return fromByteArray(new Uint8Array(hash));
  },
  deviceName: Constants.deviceName ?? "Unnamed device",
};
