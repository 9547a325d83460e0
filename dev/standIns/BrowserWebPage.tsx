import type { ReactElement } from "react";

import type { WebPageProps } from "../../src/services/webPage";

export function BrowserWebPage({ title, html }: WebPageProps): ReactElement {
  return <iframe title={title} srcDoc={html} sandbox="" style={{ flex: 1, border: 0 }} />;
}
