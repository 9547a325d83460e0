import type { ReactElement } from "react";

import type { WebPageProps } from "../../src/services/webPage";
import { browserNetwork } from "./network";

/** The page with its styles and images routed through the local server, and nothing else allowed to load. */
function localised(html: string, url: string): string {
  const page = new DOMParser().parseFromString(html, "text/html");
  const base = new URL(page.querySelector("base")?.getAttribute("href") ?? "", url);
  page.querySelectorAll("script, base").forEach((element) => element.remove());
  for (const [selector, attribute] of [
    ["img[src]", "src"],
    ["link[href]", "href"],
  ] as const) {
    for (const element of page.querySelectorAll(selector)) {
      const address = URL.parse(element.getAttribute(attribute) ?? "", base);
      if (address?.origin === base.origin)
        element.setAttribute(attribute, browserNetwork.locate(address.href));
      else if (address?.protocol !== "data:") element.remove();
    }
  }
  const content = `default-src ${location.origin} data: 'unsafe-inline'`;
  page.head.prepend(
    Object.assign(page.createElement("meta"), { httpEquiv: "Content-Security-Policy", content }),
  );
  return `<!DOCTYPE html>${page.documentElement.outerHTML}`;
}

export function BrowserWebPage({ title, html, url, mayNavigate }: WebPageProps): ReactElement {
  async function follow(frame: HTMLIFrameElement, href: string): Promise<void> {
    const target = new URL(href, url);
    if (target.hash && target.href.startsWith(url))
      return frame.contentDocument?.getElementById(target.hash.slice(1))?.scrollIntoView();
    if (mayNavigate(target.href))
      frame.srcdoc = localised(
        await (await fetch(browserNetwork.locate(target.href))).text(),
        target.href,
      );
  }

  function watchLinks(frame: HTMLIFrameElement): void {
    frame.contentDocument?.addEventListener("click", (event) => {
      const href = (event.target as Element).closest("a")?.getAttribute("href");
      if (!href) return;
      event.preventDefault();
      void follow(frame, href);
    });
  }

  return (
    <iframe
      title={title}
      srcDoc={localised(html, url)}
      sandbox="allow-same-origin"
      onLoad={({ currentTarget }) => watchLinks(currentTarget)}
      style={{ flex: 1, border: 0, background: "white" }}
    />
  );
}
