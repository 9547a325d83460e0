/** Answers a request for a public address such as `https://arxiv.org/list/hep-th/new`. */
export type Hosts = (url: URL, now: number) => Response | Promise<Response>;

export function textReply(type: string, body: string, status: number = 200): Response {
  return new Response(body, { status, headers: { "content-type": `${type}; charset=utf-8` } });
}

export function notFound(): Response {
  return textReply("text/plain", "Not found.", 404);
}

export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** An element around escaped text, or nothing when there is no text. */
export function element(name: string, text: string | null): string {
  return text ? `<${name}>${escapeMarkup(text)}</${name}>` : "";
}
