import type { Setting } from "../storage/setting";

/** Whether the user has been through the Subjects picker once. */
export const ONBOARDED: Setting<boolean> = { key: "onboarded", initial: false };
