import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { Root } from "./Root";
import type { Services } from "./services/services";

export function start(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <Root services={services} />);
}
