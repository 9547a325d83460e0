import { SUBJECTS } from "../../../src/model/subjects";
import { sampleEntries } from "../../samples/listings";
import { announcedDay } from "../../samples/papers";
import { type Hosts, textReply } from "../hostReply";
import { listingMarkup } from "./listingMarkup";
import { errorPage } from "./paperPages";

export const arxivListings: Hosts = (url, now) => {
  const subject = SUBJECTS.find(({ code }) => url.pathname === `/list/${code}/new`)?.code;
  if (!subject) return errorPage("Invalid archive or category", 400);
  const day = announcedDay(now);
  return textReply("text/html", listingMarkup(subject, day, sampleEntries(subject, day)));
};
