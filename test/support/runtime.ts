import { HOSTS_PATH } from "../../dev/previewSettings";
import { startPreviewServer } from "../../dev/server/previewServer";
import { openRuntime } from "../../src/runtime/runtime";
import { scriptedHosts } from "./hosts";
import { memoryServices } from "./services";

/** The app without its screens, offline. */
export async function offlineRuntime(overrides = {}) {
  return openRuntime(await memoryServices(overrides));
}

/** The same, with its real HTTP client reaching scripted hosts on loopback until the test `t` ends. */
export async function onlineRuntime(t, overrides = {}) {
  const services = await memoryServices(overrides);
  const hosts = scriptedHosts();
  const server = await startPreviewServer({
    hosts: (url) => hosts.respond(url, services.clock.now()),
    settings: {},
  });
  t.after(server.close);
  const network = {
    ...services.network,
    online: true,
    isOnline: () => network.online,
    locate: (url) => url.replace("https:/", server.origin + HOSTS_PATH),
  };
  return { runtime: await openRuntime({ ...services, network }), hosts };
}
