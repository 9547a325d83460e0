/** Where a link in the HTML reader goes. Schemes that could run code or open other apps go nowhere. */
export function linkTarget(url: string): "reader" | "browser" | "nowhere" {
  if (/^(about:blank|https:\/\/arxiv\.org\/(?!pdf\/))/i.test(url)) return "reader";
  return /^(https?:\/\/|mailto:)/i.test(url) ? "browser" : "nowhere";
}
