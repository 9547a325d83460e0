import fc from "fast-check";

/** Checks a property on a fixed seed, so that a failure repeats. PROPERTY_SEED tries other cases. */
export function holds(property, numRuns = 100) {
  return fc.assert(property, { seed: Number(process.env.PROPERTY_SEED ?? 2027), numRuns });
}
