import fc from "fast-check";

/** Checks a property on a fixed seed, so that a failure repeats. PROPERTY_SEED tries other cases. */
export function holds(property, numRuns = 100) {
  return fc.assert(property, { seed: Number(process.env.PROPERTY_SEED ?? 2027), numRuns });
}

/** The text with a few pieces cut, repeated or replaced, and perhaps its end missing. */
export function mutationsOf(text, inserts = ["<", ">", "</", '"', "&", "\0", "[9]", "<!--"]) {
  const edit = fc.tuple(fc.nat(text.length), fc.nat(60), fc.constantFrom("", "repeat", ...inserts));
  return fc
    .tuple(
      fc.array(edit, { maxLength: 4 }),
      fc.option(fc.nat(text.length), { nil: undefined, freq: 2 }),
    )
    .map(([edits, end]) =>
      edits
        .reduce(
          (soFar, [at, length, put]) =>
            soFar.slice(0, at) +
            (put === "repeat" ? soFar.slice(at, at + length).repeat(2) : put) +
            soFar.slice(at + length),
          text,
        )
        .slice(0, end),
    );
}

/** The work's result, or null when it ends in a named Failure. Any other error fails the test. */
export async function resultOrRefusal(work) {
  try {
    return await work();
  } catch (error) {
    if (error.name !== "Failure") throw error;
    return null;
  }
}
