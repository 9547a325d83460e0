import { type Clock, systemClock } from "../../src/services/clock";
import { previewSettings } from "./settings";

export const previewClock: Clock = {
  now: () => systemClock.now() + previewSettings.clockOffsetMs,
  sleep: (ms, signal) => systemClock.sleep(ms * previewSettings.waitScale, signal),
};
