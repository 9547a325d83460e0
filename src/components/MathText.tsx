import type { ReactElement } from "react";

import { Text, type TextProps } from "./Text";

/** Text from a paper or a note, which may hold TeX. */
export function MathText({
  source,
  ...props
}: Omit<TextProps, "children"> & { source: string }): ReactElement {
  return <Text {...props}>{source}</Text>;
}
