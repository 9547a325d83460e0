import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import type { Services } from "./services/services";
import { ServicesContext } from "./shell/ServicesContext";

const routeFiles = require.context("./app");

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeFiles} />
    </ServicesContext>
  );
}
