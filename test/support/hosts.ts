import { sampleHosts } from "../../dev/server/sampleHosts";

/** The sample hosts, with a log of requests and replies that a test scripts. */
export function scriptedHosts() {
  let scripts = [];
  const requests = [];
  return {
    /** Every public address asked for, in order. */
    requests,
    /**
     * Answers the addresses that contain `part`. `reply(url, sample)` returns a Response, or throws to drop the
     * connection; `sample()` gives the usual one. The latest script wins. Returns the function that removes it.
     */
    answer(part, reply) {
      const script = { part, reply };
      scripts.unshift(script);
      return () => void (scripts = scripts.filter((other) => other !== script));
    },
    async respond(url, now) {
      requests.push(url.href);
      const sample = async () => sampleHosts(url, now);
      const script = scripts.find(({ part }) => url.href.includes(part));
      return script ? script.reply(url, sample) : sample();
    },
  };
}

/** A scripted reply whose connection drops halfway through the usual body. */
export async function cutShort(_url, sample) {
  const reply = await sample();
  const bytes = new Uint8Array(await reply.arrayBuffer());
  const body = new ReadableStream({
    start: (stream) => stream.enqueue(bytes.subarray(0, bytes.length >> 1)),
    pull: (stream) =>
      new Promise((resolve) => setTimeout(resolve, 20)).then(() => stream.error(new Error("cut"))),
  });
  return new Response(body, reply);
}
