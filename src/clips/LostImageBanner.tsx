import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Banner } from "../components/Banner";
import { useRuntime } from "../hooks/useRuntime";

type Props = { path: string; onOpenPage(): void };

export function LostImageBanner({ path, onOpenPage }: Props): ReactElement | null {
  const { files } = useRuntime();
  const { data: lost } = useQuery({
    queryKey: ["image-lost", path],
    queryFn: async () => !(await files.size(path)),
    gcTime: 0,
  });
  return lost ? (
    <Banner
      tone="danger"
      text="This device has lost the page's image. The next backup brings it back if a copy has it."
      action={{ label: "Open page", run: onOpenPage }}
    />
  ) : null;
}
