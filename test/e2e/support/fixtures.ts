import { test as base, expect } from "@playwright/test";

import { HOSTS_PATH } from "../../../dev/previewSettings";
import { exportedApp, metroApp } from "../../../dev/server/appSource";
import { clockOffsetTo, startPreviewServer } from "../../../dev/server/previewServer";
import { scriptedHosts } from "../../support/hosts";
import { TODAY } from "../../support/services";

// The browser itself logs every refused request.
const NOT_OURS = /^Failed to load resource/;

export const test = base.extend({
  /** A fresh install with its own server. A test fails if the app logs an error. */
  preview: [
    async ({ page }, use) => {
      const hosts = scriptedHosts();
      const settings = { clockOffsetMs: clockOffsetTo(TODAY), waitScale: 0.01 };
      // PREVIEW_PORT names a running `npm run dev`, which saves exporting after each change.
      const app = process.env.PREVIEW_PORT
        ? metroApp(Number(process.env.PREVIEW_PORT))
        : exportedApp();
      const server = await startPreviewServer({ app, hosts: hosts.respond, settings });
      const errors = [];
      page.on("pageerror", (error) => errors.push(error.message));
      page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
      await page.addInitScript(() => {
        if (window === top)
          Object.defineProperty(navigator, "onLine", { get: () => !sessionStorage.offline });
      });

      await use({
        hosts,
        /** Read by the app at its next load. */
        settings,
        origin: server.origin,
        open: (path = "/") => page.goto(server.origin + path),
        /** Moves the hosts' clock now, and the app's at its next load. */
        setToday: (day) => void (settings.clockOffsetMs = clockOffsetTo(day)),
        /** From the next load, each SQL statement takes this much longer, so that taps overtake reads. */
        slowDatabase: (delayMs) =>
          page.addInitScript((delay) => {
            const post = Worker.prototype.postMessage;
            Worker.prototype.postMessage = function (...message) {
              setTimeout(() => post.apply(this, message), delay);
            };
          }, delayMs),
        /** Airplane mode. Unlike the browser's own, it lets the app be restarted meanwhile. */
        async setOffline(offline) {
          if (offline) await page.route(`**${HOSTS_PATH}/**`, (route) => route.abort());
          else await page.unroute(`**${HOSTS_PATH}/**`);
          await page.evaluate(
            (event) => {
              sessionStorage.offline = event === "offline" ? "yes" : "";
              window.dispatchEvent(new Event(event));
            },
            offline ? "offline" : "online",
          );
        },
      });

      const ours = errors.filter((text) => !NOT_OURS.test(text));
      server.close();
      expect(ours).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
