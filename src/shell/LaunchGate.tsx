import { QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplash } from "expo-splash-screen";
import { type ReactElement, type ReactNode, use, useEffect, useState } from "react";

import { Button } from "../components/Button";
import { Notice } from "../components/Notice";
import { Screen } from "../components/Screen";
import { RuntimeContext } from "../hooks/useRuntime";
import { messageOf } from "../model/failure";
import { openRuntime, type Runtime } from "../runtime/runtime";
import type { Services } from "../services/services";
import { loadFonts } from "./loadFonts";
import { ServicesContext } from "./ServicesContext";

type Launch = PromiseSettledResult<Runtime>;

// Android can mount the app again in a living process, and the library must open only once.
const opened = new WeakMap<Services, Promise<Runtime>>();

async function launchWith(services: Services): Promise<Launch> {
  const opening = opened.get(services) ?? openRuntime(services);
  opened.set(services, opening);
  // Without its fonts the app still works, in the system's.
  const [launch] = await Promise.allSettled([opening, loadFonts()]);
  if (launch.status === "rejected") opened.delete(services);
  return launch;
}

/** Holds the splash screen until the library is open, or says why it is not. */
export function LaunchGate({ children }: { children: ReactNode }): ReactElement {
  const services = use(ServicesContext);
  const [launch, setLaunch] = useState<Launch | null>(null);

  useEffect(() => {
    if (launch) hideSplash();
    else if (services) void launchWith(services).then(setLaunch);
  }, [services, launch]);

  if (!launch) return <Screen />;
  if (launch.status === "rejected") {
    return (
      <Screen>
        <Notice
          icon="database"
          title="Your library could not be opened"
          detail={`${messageOf(launch.reason)}\nNothing has been deleted.`}
        >
          <Button label="Retry" kind="primary" onPress={() => setLaunch(null)} />
        </Notice>
      </Screen>
    );
  }
  return (
    <RuntimeContext value={launch.value}>
      <QueryClientProvider client={launch.value.queries}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
