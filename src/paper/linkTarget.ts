/** Where a link in the HTML reader goes. Schemes that could run code or open other apps go nowhere. */
export function linkTarget(url: string, embedded = false): "reader" | "browser" | "nowhere" {
  if (/^(about:blank|https:\/\/arxiv\.org\/(?!pdf\/))/i.test(url)) return "reader";
  // A frame loads without a tap, so it must not open the browser.
  return !embedded && /^(https?:\/\/|mailto:)/i.test(url) ? "browser" : "nowhere";
}
