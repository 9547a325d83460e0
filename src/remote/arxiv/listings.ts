import type { Listing } from "../../model/listing";
import { bodyOf, type Remote } from "../remote";
import { parseListingPage, requireWholeDay } from "./listingPage";

export async function fetchNewestListing(remote: Remote, subject: string): Promise<Listing> {
  const reply = await remote.text(`https://arxiv.org/list/${subject}/new`, { urgency: "awaited" });
  const page = await parseListingPage(bodyOf(reply));
  requireWholeDay(page);
  return { subject, day: page.day, source: "new", entries: page.entries };
}
