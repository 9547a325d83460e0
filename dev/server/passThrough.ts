import { expo } from "../../app.json";
import { HOSTS } from "../../src/remote/hosts";
import { userAgent } from "../../src/services/network";
import { HOSTS_PATH } from "../previewSettings";
import { type Hosts, textReply } from "./hostReply";

/** Passes requests on to `<upstream>/<host>/<path>`, or to the real hosts when there is no upstream. */
export function passThrough(upstream?: string): Hosts {
  const prefix = upstream ? `${upstream.replace(/\/+$/, "")}/` : "https://";
  return async (url) => {
    const reply = await fetch(prefix + url.host + url.pathname + url.search, {
      headers: {
        "User-Agent": userAgent(expo.version, process.env.EXPO_PUBLIC_CONTACT),
        Accept: "application/json, */*",
      },
      redirect: "manual",
    });
    const headers = new Headers();
    // fetch has unpacked a compressed body, so that one's length no longer holds.
    const kept = [
      "content-type",
      "content-disposition",
      ...(reply.headers.has("content-encoding") ? [] : ["content-length"]),
    ];
    reply.headers.forEach((value, name) => kept.includes(name) && headers.set(name, value));

    const location = reply.headers.get("location");
    if (location) {
      const next = new URL(location.replace(prefix, "https://"), url);
      if (!Object.hasOwn(HOSTS, next.host))
        return textReply("text/plain", "Redirected to another host.", 502);
      headers.set("location", `${HOSTS_PATH}/${next.host}${next.pathname}${next.search}`);
    }
    return new Response(reply.body, { status: reply.status, headers });
  };
}
