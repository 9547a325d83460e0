import { deleteCachedPdfs, listEvictablePdfs, sumCachedBytes } from "../db/repositories/cachedPdfs";
import { commitWithFiles } from "../runtime/commitWithFiles";
import type { Runtime } from "../runtime/runtime";

export const PDF_CACHE_BYTES = 500e6;

/** Removes the longest unused files until the cache fits. Clipped and queued papers stay, whatever their size. */
export function trimPdfCache(runtime: Runtime, limitBytes: number): Promise<void> {
  return commitWithFiles(runtime, {
    async commit(sql) {
      let bytes = await sumCachedBytes(sql);
      const evicted: string[] = [];
      for (const { path, size } of await listEvictablePdfs(sql)) {
        if (bytes <= limitBytes) break;
        evicted.push(path);
        bytes -= size;
      }
      await deleteCachedPdfs(sql, evicted);
      return evicted;
    },
  });
}
