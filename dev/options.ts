import { parseArgs } from "node:util";

import { z } from "zod";

const schema = z
  .object({
    port: z.coerce.number("--port takes a number").int().min(1).max(65_535).default(8081),
    live: z.boolean().default(false),
    upstream: z.url({ protocol: /^https?$/, error: "--upstream takes an http address" }).optional(),
    today: z.iso.date("--today takes a date as YYYY-MM-DD").optional(),
  })
  .refine(({ live, upstream }) => !(live && upstream), "Choose --live or --upstream, not both");

export function readOptions(args: string[]): z.infer<typeof schema> {
  const text = { type: "string" } as const;
  const { values } = parseArgs({
    args,
    options: { port: text, live: { type: "boolean" }, upstream: text, today: text },
  });
  const { data, error } = schema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));
  return data;
}
