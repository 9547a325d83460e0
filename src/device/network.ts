import NetInfo from "@react-native-community/netinfo";
import Constants from "expo-constants";

import { type Network, userAgent } from "../services/network";

export function deviceNetwork(): Network {
  // NetInfo would otherwise poll a third party to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let online = true;
  NetInfo.addEventListener(({ isConnected }) => {
    online = isConnected !== false;
  });
  return {
    isOnline: () => online,
    onChange: (listener) => NetInfo.addEventListener(listener),
    locate: (url) => url,
    headers: {
      "User-Agent": userAgent(
        Constants.expoConfig?.version ?? "1",
        process.env.EXPO_PUBLIC_CONTACT,
      ),
    },
  };
}
