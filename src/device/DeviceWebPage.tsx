import type { ReactElement } from "react";
import { WebView } from "react-native-webview";

import type { WebPageProps } from "../services/webPage";

export function DeviceWebPage({ title, html, url, mayNavigate }: WebPageProps): ReactElement {
  return (
    <WebView
      aria-label={title}
      source={{ html, baseUrl: url }}
      originWhitelist={["*"]}
      setSupportMultipleWindows={false}
      // Android leaves isTopFrame out.
      onShouldStartLoadWithRequest={(request) =>
        mayNavigate(request.url, request.isTopFrame === false)
      }
    />
  );
}
