import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { App } from "./src/App";
import { defineBackgroundFlush, registerBackgroundFlush } from "./src/device/background-flush";
import { phone } from "./src/device/phone";
import { createServices } from "./src/store/services";

const services = createServices(phone);

defineBackgroundFlush(services.flushInBackground);
registerBackgroundFlush().catch((error: unknown) => {
  console.warn("Work will be sent only while Baton is open.", error);
});

function Baton(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(Baton);
