import { createHash } from "node:crypto";

export type Dice = {
  /** A whole number from `low` to `high`, both included. */
  between(low: number, high: number): number;
  pick<Item>(items: readonly Item[]): Item;
};

/** The same seed always gives the same throws, so samples need no storage. */
export function diceFor(seed: string): Dice {
  let state = createHash("sha1").update(seed).digest().readUInt32LE();
  function between(low: number, high: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return low + Math.floor((state / 2 ** 32) * (high - low + 1));
  }
  return { between, pick: (items) => items[between(0, items.length - 1)]! };
}
