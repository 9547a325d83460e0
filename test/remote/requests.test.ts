import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";

import { callFirebase } from "../../src/remote/firebase/call";
import { guardTransfer } from "../../src/remote/guardTransfer";
import { createHostQueue } from "../../src/remote/hostQueue";
import { HOSTS } from "../../src/remote/hosts";
import { onlineRuntime } from "../support/runtime";
import { virtualClock } from "../support/services";

function arxivQueue() {
  const clock = virtualClock();
  const [sent, shownWaits, gaveUp] = [[], [], []];
  const enqueue = createHostQueue(HOSTS["arxiv.org"], clock, {
    onRetryWait: (wait) => wait && shownWaits.push(wait.until - clock.now()),
    onGiveUp: (failure) => gaveUp.push(failure.kind),
  });
  function ask(name, urgency, statuses = [], signal?) {
    return enqueue(async () => ({ status: statuses.shift() ?? 200, order: sent.push(name) }), {
      urgency,
      signal,
    });
  }
  return { ask, sent, shownWaits, gaveUp, clock };
}

test("a tap goes ahead of waiting listings, at 3 s apart, and unattended requests wait 15 s", async () => {
  const { ask, sent, clock } = arxivQueue();
  await ask("first", "awaited");
  await Promise.all([
    ask("download all", "unattended"),
    ask("listing", "awaited"),
    ask("pdf", "tapped"),
  ]);
  assert.deepEqual(sent, ["first", "pdf", "listing", "download all"]);
  assert.deepEqual(clock.slept, [3000, 3000, 15_000]);
});

test("when every reply is 429 the waits are 5, 15 and 60 s, and all that waited fail as one", async () => {
  const { ask, sent, shownWaits, gaveUp } = arxivQueue();
  const outcomes = await Promise.allSettled([
    ask("a", "awaited", [429, 503, 406, 429]),
    ask("b", "awaited"),
  ]);
  assert.deepEqual(
    outcomes.map(({ reason }) => reason.kind),
    ["busy", "busy"],
  );
  assert.deepEqual([sent.join(""), shownWaits, gaveUp], ["aaaa", [5000, 15_000, 60_000], ["busy"]]);
});

test("404 is not retried, and nothing more is sent after a 403", async () => {
  const { ask, sent } = arxivQueue();
  assert.equal((await ask("a", "tapped", [404])).status, 404);
  await Promise.allSettled([ask("b", "tapped", [403]), ask("c", "tapped")]);
  assert.deepEqual(sent, ["a", "b"]);
});

test("a cancelled request leaves the line without being sent", async () => {
  const { ask, sent } = arxivQueue();
  const leaving = new AbortController();
  const requests = [
    ask("a", "awaited"),
    ask("b", "awaited", [], leaving.signal),
    ask("c", "awaited"),
  ];
  leaving.abort();
  assert.equal((await Promise.allSettled(requests))[1].reason.kind, "cancelled");
  assert.deepEqual(sent, ["a", "c"]);
});

test("a transfer that stalls for 30 s is stopped, and one that trickles is not", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  let controls;
  const transfer = guardTransfer({ provider: "arXiv", limitBytes: 100 }, (given) =>
    once((controls = given).signal, "abort"),
  );
  t.mock.timers.tick(29_000);
  controls.onProgress({ received: 100, total: null });
  t.mock.timers.tick(29_000);
  assert.equal(controls.signal.aborted, false);
  t.mock.timers.tick(1000);
  await assert.rejects(transfer, { kind: "timeout" });
});

test("a reply of 32 MB is read, and one byte more is refused by name", async (t) => {
  const { runtime, hosts } = await onlineRuntime(t);
  hosts.answer("/size/", (url) => new Response("x".repeat(Number(url.pathname.slice(6)))));
  const read = (bytes) =>
    runtime.remote.text(`https://arxiv.org/size/${bytes}`, { urgency: "tapped" });
  assert.equal((await read(32e6)).body.length, 32e6);
  await assert.rejects(read(32e6 + 1), { kind: "too-large", message: /32 MB/ });
});

test("a Firebase call that never answers ends after 15 s", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const call = callFirebase(() => new Promise(() => {}));
  t.mock.timers.tick(15_000);
  await assert.rejects(call, { kind: "timeout" });
});
