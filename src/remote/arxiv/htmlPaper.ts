import { type PaperRef, versionedId } from "../../model/arxivId";
import { bodyOf, type Remote, type RequestOptions } from "../remote";
import { refusalIn } from "./refusals";

export async function fetchHtmlPaper(
  remote: Remote,
  wanted: PaperRef,
  options: RequestOptions,
): Promise<{ url: string; html: string }> {
  const url = `https://arxiv.org/html/${versionedId(wanted)}`;
  const reply = await remote.text(url, options);
  const refusal = refusalIn(reply.body);
  // A paper's own title may hold any words, so only a captcha counts on a good status.
  if (refusal && (reply.status === 404 || refusal.kind === "captcha")) throw refusal;
  return { url, html: bodyOf(reply) };
}
