import { createServices } from "../src/store/services";

let running = null;

/** Stops the app's timers and calls without telling it, as the system does when it kills an app. */
function killServices() {
  running?.session.state.getState().abortController?.abort();
  running = null;
}

/** Starts the app without its screens, as a launch or the background task does. */
export function startServices(phone) {
  killServices();
  running = createServices(phone.device);

  return running;
}

afterEach(killServices);

// The query cache's last write is throttled for a second, and Jest won't wait that long to exit.
afterAll(() => new Promise(resolve => setTimeout(resolve, 1_000)));
