export type WebPageProps = {
  title: string;
  html: string;
  /** The public address that the page came from. */
  url: string;
  /** Asked before a link is followed; false leaves the page where it is. iOS also asks for embedded frames. */
  mayNavigate(url: string, embedded?: boolean): boolean;
};
