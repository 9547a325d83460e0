import { listBundles } from "../db/repositories/bundles";
import { useStored } from "../hooks/useStored";
import type { Bundle } from "../model/bundle";

export function useBundles(): Bundle[] | undefined {
  return useStored({ key: ["bundles"], tables: ["bundles", "bundle_items"], read: listBundles });
}

export function projectsOf(bundles: Bundle[] = []): string[] {
  return [...new Set(bundles.flatMap(({ project }) => project ?? []))];
}
