import { Failure } from "./failure";

const FREE_LIMITS = { bundles: 3, "watched authors": 10, profiles: 3 };

export const FREE_PLAN = Object.entries(FREE_LIMITS)
  .map(([items, limit]) => `${limit} ${items}`)
  .join(", ");

/** Called inside the write that adds an item, with the number that there are before it. */
export function requireRoom(
  items: keyof typeof FREE_LIMITS,
  count: number,
  subscribed: boolean,
): void {
  if (!subscribed && count >= FREE_LIMITS[items])
    throw new Failure("free-limit", `The free plan holds ${FREE_LIMITS[items]} ${items}.`);
}
