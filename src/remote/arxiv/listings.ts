import type { Day } from "../../model/day";
import type { Listing } from "../../model/listing";
import { bodyOf, type Remote, type RequestOptions } from "../remote";
import {
  type ListingPage,
  parseListingPage,
  requireWholeDay,
  unreadableListing,
} from "./listingPage";

const PAGE_SIZES = [25, 50, 100, 250, 500, 1000, 2000];

export const newListingUrl = (subject: string): string => `https://arxiv.org/list/${subject}/new`;
export const catchupUrl = (subject: string, day: Day): string =>
  `https://arxiv.org/catchup/${subject}/${day}?abs=True`;

async function fetchWholeDay(
  remote: Remote,
  url: string,
  laterPage: (skip: number, size: number) => string,
  options: RequestOptions,
): Promise<ListingPage> {
  const read = async (address: string) =>
    parseListingPage(bodyOf(await remote.text(address, options)));
  const whole = await read(url);
  const pageSize = whole.entries.length;
  // A short page of any other length was cut off, and has no next page.
  while (PAGE_SIZES.includes(pageSize) && whole.entries.length < whole.total) {
    const skip = whole.entries.length;
    const { day, total, entries } = await read(url + laterPage(skip, pageSize));
    if (day !== whole.day || total !== whole.total || entries[0]?.index !== skip + 1) break;
    whole.entries.push(...entries);
  }
  requireWholeDay(whole);
  return whole;
}

export async function fetchNewListing(
  remote: Remote,
  subject: string,
  options: RequestOptions,
): Promise<Listing> {
  const { day, entries } = await fetchWholeDay(
    remote,
    newListingUrl(subject),
    (skip, size) => `?skip=${skip}&show=${size}`,
    options,
  );
  return { subject, day, source: "new", entries };
}

export async function fetchCatchupListing(
  remote: Remote,
  subject: string,
  day: Day,
  options: RequestOptions,
): Promise<Listing> {
  const page = await fetchWholeDay(
    remote,
    catchupUrl(subject, day),
    (skip, size) => `&page=${skip / size + 1}`,
    options,
  );
  if (page.day !== day) throw unreadableListing("it is of another day");
  return { subject, day, source: "catchup", entries: page.entries };
}
