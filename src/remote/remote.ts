import axios from "axios";
import { createStore, type StoreApi } from "zustand/vanilla";

import { Failure, offline } from "../model/failure";
import type { DownloadReply, Progress } from "../services/files";
import type { Services } from "../services/services";
import { guardTransfer, type TransferControls } from "./guardTransfer";
import { createHostQueue, type QueueEvents, type RetryWait, type Urgency } from "./hostQueue";
import { HOSTS, type Provider } from "./hosts";

const REPLY_LIMIT_BYTES = 32e6;

export type RequestOptions = { urgency: Urgency; signal?: AbortSignal };
type TransferOptions = RequestOptions & {
  limitBytes: number;
  onProgress?(progress: Progress): void;
};
type TextReply = { provider: Provider; status: number; body: string };

/**
 * Every request to arXiv and INSPIRE. A reply comes back with any status that is not retried; otherwise the
 * Failure is "offline", "unreachable", "timeout", "too-large", "busy", "forbidden" or "cancelled".
 */
export type Remote = {
  text(url: string, options: RequestOptions): Promise<TextReply>;
  download(url: string, path: string, options: TransferOptions): Promise<DownloadReply>;
  /** The retry wait under way, by host. */
  retryWaits: StoreApi<Record<string, RetryWait | null>>;
};

export function bodyOf({ provider, status, body }: TextReply): string {
  if (status !== 200)
    throw new Failure("status", `${provider} answered with an error (${status}).`);
  return body;
}

export function createRemote(
  { network, files, clock }: Pick<Services, "network" | "files" | "clock">,
  onGiveUp: QueueEvents["onGiveUp"],
): Remote {
  const retryWaits: Remote["retryWaits"] = createStore(() => ({}));
  const lanes = Object.entries(HOSTS).map(([host, policy]) => ({
    prefix: `https://${host}/`,
    provider: policy.provider,
    enqueue: createHostQueue(policy, clock, {
      onGiveUp,
      onRetryWait: (wait) => retryWaits.setState({ [host]: wait }),
    }),
  }));

  function requireConnection(): void {
    if (!network.isOnline()) throw offline();
  }

  async function request<Reply extends { status: number }>(
    url: string,
    options: TransferOptions,
    transfer: (controls: TransferControls, provider: Provider) => Promise<Reply>,
  ): Promise<Reply> {
    const lane = lanes.find(({ prefix }) => url.startsWith(prefix));
    if (!lane) throw new Error(`No request queue serves ${url}`);
    const { provider, enqueue } = lane;
    requireConnection();
    return enqueue(() => {
      requireConnection();
      return guardTransfer({ ...options, provider }, (controls) => transfer(controls, provider));
    }, options);
  }

  return {
    retryWaits,
    text: (url, options) =>
      request(
        url,
        { ...options, limitBytes: REPLY_LIMIT_BYTES },
        async ({ signal, onProgress }, provider) => {
          const { status, data } = await axios
            .get<string>(network.locate(url), {
              headers: network.headers,
              responseType: "text",
              validateStatus: null,
              signal,
              onDownloadProgress: ({ loaded, total }) =>
                onProgress({ received: loaded, total: total ?? null }),
            })
            .catch(() => {
              throw new Failure("unreachable", `The connection to ${provider} failed.`);
            });
          return { provider, status, body: data };
        },
      ),
    download: (url, path, options) =>
      request(url, options, (controls) =>
        files.download({ ...controls, url: network.locate(url), path, headers: network.headers }),
      ),
  };
}
