import type { Download, DownloadReply, FileStore } from "../../src/services/files";

export async function downloadWithFetch(
  files: FileStore,
  { url, path, headers, signal, onProgress }: Download,
): Promise<DownloadReply> {
  const reply = await fetch(url, { headers, signal });
  const total = Number(reply.headers.get("content-length")) || null;
  const writer = await files.openWriter(path);
  let received = 0;
  const sink = new WritableStream<Uint8Array>({
    async write(bytes) {
      await writer.write(bytes);
      received += bytes.length;
      onProgress({ received, total });
    },
  });
  try {
    await reply.body?.pipeTo(sink, { signal });
  } catch (error) {
    await writer.close().catch(() => {});
    throw error;
  }
  await writer.close();
  return { status: reply.status, headers: Object.fromEntries(reply.headers) };
}
