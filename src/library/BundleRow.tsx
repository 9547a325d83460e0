import type { ComponentProps, ReactElement } from "react";

import { Dot } from "../components/Dot";
import { ListRow } from "../components/ListRow";
import type { Bundle } from "../model/bundle";
import { countOf, factLine } from "../model/wording";

type Props = Omit<ComponentProps<typeof ListRow>, "title"> & { bundle: Bundle };

export function BundleRow({
  bundle: { name, colour, paperCount, project },
  ...props
}: Props): ReactElement {
  return (
    <ListRow
      {...props}
      title={name}
      detail={factLine(countOf(paperCount, "paper"), project)}
      leading={<Dot colour={colour} size={16} />}
    />
  );
}
