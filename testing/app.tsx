import { configure } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { ServicesContext } from "../src/hooks/useServices";
import { hideToast } from "../src/store/toast";
import { createPhone } from "./phone";
import { startServices } from "./process";
import { see } from "./user";

// The router's test set-up swaps in Reanimated's mock, which lacks this one hook.
jest.requireMock("react-native-reanimated").useReducedMotion = () => false;

configure({ asyncUtilTimeout: 20_000 });

let shown = null;

afterEach(() => {
  shown?.unmount();
  shown = null;
});

/** Opens the app on this phone, killing it first if it is running. */
export function launch(phone, initialUrl = "/") {
  shown?.unmount();
  hideToast();
  const services = startServices(phone);

  // Replies and disk writes arrive when they will, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  shown = renderRouter("./app", {
    initialUrl,
    wrapper({ children }) {
      // renderRouter has just turned fake timers on, and real HTTP needs real ones.
      jest.useRealTimers();
      return <ServicesContext value={services}>{children}</ServicesContext>;
    },
  });

  return services;
}

/** A phone on which this person has signed in. */
export async function phoneOf(company, person) {
  const phone = createPhone(company.url);
  await startServices(phone).session.signIn(await company.signIn(person));

  return phone;
}

/** Opens the app on Home, signed in as this person, with the phone's copies up to date. */
export async function openAs(company, person, hardware = {}) {
  const phone = Object.assign(await phoneOf(company, person), hardware);
  const { session } = launch(phone);

  await see("Today");
  await session.state.getState().workspace.refresh();
  await see(/^(tasks? waiting|of \d+ done)$/);

  return phone;
}
