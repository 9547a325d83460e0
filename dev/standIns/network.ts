import type { Network } from "../../src/services/network";
import { HOSTS_PATH } from "../previewSettings";

export const browserNetwork: Network = {
  isOnline: () => navigator.onLine,
  onChange(listener) {
    const listening = new AbortController();
    for (const event of ["online", "offline"]) window.addEventListener(event, listener, listening);
    return () => listening.abort();
  },
  locate: (url) => url.replace("https:/", location.origin + HOSTS_PATH),
  // A page may not set its User-Agent, so the local server adds it.
  headers: {},
};
