import { useQuery } from "@tanstack/react-query";

import { useRuntime } from "./useRuntime";

/** The address of a stored image. Images never change in place, so a path's address is kept. */
export function useFileUri(path: string): string | undefined {
  const { files } = useRuntime();
  return useQuery({ queryKey: ["file-uri", path], queryFn: () => files.uri(path) }).data;
}
