import type { KeyValueStore } from "../services/services";

/** A small JSON value kept outside the library, so no backup holds it. */
export type Setting<Value> = { key: string; initial: Value };

export async function readSetting<Value>(
  store: KeyValueStore,
  { key, initial }: Setting<Value>,
): Promise<Value> {
  const stored = await store.getItem(key);
  return stored === null ? initial : JSON.parse(stored);
}

export function writeSetting<Value>(
  store: KeyValueStore,
  { key }: Setting<Value>,
  value: Value,
): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}
