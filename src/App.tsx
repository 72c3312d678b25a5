import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { ServicesContext } from "./hooks/useServices";
import type { Services } from "./store/services";

const routes = require.context("../app");

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
