import { oldestCatchupDay, scheduledDay } from "../../../src/model/announcements";
import { SUBJECTS } from "../../../src/model/subjects";
import { sampleEntries } from "../../samples/listings";
import { type Hosts, textReply } from "../hostReply";
import { catchupMarkup, newListingMarkup } from "./listingMarkup";
import { errorPage } from "./paperPages";
import { rssMarkup } from "./rssMarkup";

/** Answers /list/<subject>/new, /catchup/<subject>/<day> and /rss/<subject>. */
export const arxivListings: Hosts = (url, now) => {
  const [, route, subject = "", day = ""] = url.pathname.split("/");
  if (!SUBJECTS.some(({ code }) => code === subject))
    return errorPage("Invalid archive or category", 400);
  const newest = scheduledDay(now);
  if (route === "rss")
    return textReply("application/rss+xml", rssMarkup(newest, sampleEntries(subject, newest)));
  if (route === "list")
    return textReply(
      "text/html",
      newListingMarkup(subject, newest, sampleEntries(subject, newest)),
    );
  if (day > newest || day < oldestCatchupDay(now)) return errorPage(`Invalid date: ${day}`, 400);
  return textReply("text/html", catchupMarkup(subject, day, sampleEntries(subject, day)));
};
