import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { App } from "../../src/App";
import { createServices } from "../../src/store/services";
import { showsControls } from "./address";
import { Controls } from "./Controls";
import { keepFocusAfterEnter, keepFocusOnTaps } from "./keep-focus";
import { previewDevice } from "./preview-device";
import "./preview.css";

const services = createServices(previewDevice);

function Preview(): ReactElement {
  return (
    <>
      <App services={services} />
      {showsControls && <Controls />}
    </>
  );
}

keepFocusAfterEnter();
keepFocusOnTaps();
registerRootComponent(Preview);
