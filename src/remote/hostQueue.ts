import { cancelled, Failure } from "../model/failure";
import type { Clock } from "../services/clock";
import type { HostPolicy } from "./hosts";

const RETRY_WAITS_MS = [5000, 15_000, 60_000];

/** In the order served: what the user just tapped, what a screen is loading, what nobody is watching. */
const URGENCIES = ["tapped", "awaited", "unattended"] as const;
export type Urgency = (typeof URGENCIES)[number];

export type RetryWait = { provider: HostPolicy["provider"]; until: number };

export type QueueEvents = {
  onRetryWait(wait: RetryWait | null): void;
  /** Once for all the requests that fail together when the retries run out. */
  onGiveUp(failure: Failure): void;
};

type Reply = { status: number };
type Turn = { urgency: Urgency; signal?: AbortSignal };
type Job = Turn & {
  send(): Promise<Reply>;
  resolve(reply: Reply): void;
  reject(error: unknown): void;
};

type HostQueue = <Sent extends Reply>(send: () => Promise<Sent>, turn: Turn) => Promise<Sent>;

/** Sends one request at a time to a host, at its pace, and waits out its refusals. */
export function createHostQueue(policy: HostPolicy, clock: Clock, events: QueueEvents): HostQueue {
  let waiting: Job[] = [];
  let draining = false;
  let resting = new AbortController();
  let lastReplyAt = -Infinity;
  let throttled = false;

  function failTogether(failure: Failure): never {
    waiting.splice(0).forEach((job) => job.reject(failure));
    throw failure;
  }

  async function sendWithRetries({ send, signal }: Job): Promise<Reply> {
    throttled = false;
    for (let attempt = 0; ; attempt++) {
      if (signal?.aborted) throw cancelled();
      const reply = await send();
      // arXiv treats carrying on after a 403 as an attack.
      if (reply.status === 403)
        failTogether(new Failure("forbidden", `${policy.provider} refused this connection (403).`));
      if (!policy.retriedStatuses.includes(reply.status)) return reply;

      throttled = true;
      const waitMs = RETRY_WAITS_MS[attempt];
      if (waitMs === undefined) {
        const failure = new Failure(
          "busy",
          `${policy.provider} is busy. Try again in a few minutes.`,
        );
        events.onGiveUp(failure);
        failTogether(failure);
      }
      events.onRetryWait({ provider: policy.provider, until: clock.now() + waitMs });
      await clock.sleep(waitMs, signal);
      events.onRetryWait(null);
    }
  }

  /** False when the line changed meanwhile, so another job may now be first. */
  async function restBefore({ urgency }: Job): Promise<boolean> {
    const gapMs = throttled || urgency === "unattended" ? policy.slowGapMs : policy.gapMs;
    const leftMs = Math.min(gapMs, lastReplyAt + gapMs - clock.now());
    resting = new AbortController();
    if (leftMs > 0) await clock.sleep(leftMs, resting.signal);
    return !resting.signal.aborted;
  }

  async function drain(): Promise<void> {
    draining = true;
    while (waiting[0]) {
      const job = (await restBefore(waiting[0])) && waiting.shift();
      if (!job) continue;
      await sendWithRetries(job).then(job.resolve, job.reject);
      lastReplyAt = clock.now();
    }
    draining = false;
  }

  return <Sent extends Reply>(send: () => Promise<Sent>, turn: Turn) =>
    new Promise<Sent>((resolve, reject) => {
      if (turn.signal?.aborted) return reject(cancelled());
      const job: Job = { ...turn, send, resolve: (reply) => resolve(reply as Sent), reject };
      turn.signal?.addEventListener("abort", () => {
        // A job under way ends through its own transfer, so that its file is closed first.
        if (!waiting.includes(job)) return;
        waiting = waiting.filter((other) => other !== job);
        resting.abort();
        reject(cancelled());
      });
      const rank = URGENCIES.indexOf(job.urgency);
      waiting.splice(
        waiting.filter(({ urgency }) => URGENCIES.indexOf(urgency) <= rank).length,
        0,
        job,
      );
      resting.abort();
      if (!draining) void drain();
    });
}
