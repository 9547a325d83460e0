import { createHash, randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { deviceBackupStore } from "../../src/storage/deviceBackupStore";
import { memoryFiles } from "./memoryFiles";
import { memorySqlite } from "./sqlite";

const FONT_FILES = {
  text: "dejavu-fonts-ttf/ttf/DejaVuSans.ttf",
  maths: "dejavu-fonts-ttf/ttf/DejaVuMathTeXGyre.ttf",
  ideographs: "@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf",
};

/** A Thursday. */
export const TODAY = "2027-01-07";

/** A clock on which sleeping takes no real time. `slept` lists the waits; set `time` to travel. */
export function virtualClock(today = TODAY) {
  const clock = {
    time: Date.parse(`${today}T12:00:00Z`),
    slept: [],
    now: () => clock.time,
    async sleep(ms, signal?) {
      await new Promise((resolve) => setImmediate(resolve));
      if (signal?.aborted) return;
      clock.slept.push(ms);
      clock.time += ms;
    },
  };
  return clock;
}

/** One device's services, in memory and offline. Opening a runtime on them twice is a restart. */
export async function memoryServices(overrides = {}) {
  const connection = await memorySqlite();
  const staging = await memorySqlite();
  const files = memoryFiles();
  const values = new Map();
  return {
    connectSql: async (name) => (name === "library" ? connection : staging),
    keyValues: {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => void values.set(key, value),
      removeItem: async (key) => void values.delete(key),
    },
    files,
    readFont: (name) => readFile(`node_modules/${FONT_FILES[name]}`),
    network: {
      isOnline: () => false,
      onChange: () => () => {},
      locate(url) {
        throw new Error(`This test has no server for ${url}`);
      },
      headers: {},
    },
    clock: virtualClock(),
    newId: randomUUID,
    sha256: async (bytes) => createHash("sha256").update(bytes).digest("base64"),
    thump() {},
    deviceName: "Test device",
    backupStore: deviceBackupStore(files),
    billing: null,
    cloud: null,
    ...overrides,
  };
}
