import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

/** The preferred loopback port if it is free, and otherwise any that is. */
export async function freePort(preferred: number = 0): Promise<number> {
  const probe = createServer().listen(preferred, "127.0.0.1");
  if (preferred && !(await once(probe, "listening").catch(() => null))) return freePort();
  if (!probe.listening) await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}
