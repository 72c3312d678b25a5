import { createApi, type Api } from "../api/client";
import type { Device } from "../device/device";
import { createConnection } from "./connection";
import { createPhotos } from "./photos";
import { createPreferences, type Preferences } from "./preferences";
import { createSession, type Session } from "./session";
import type { PhoneServices } from "./workspace";

/** The app without its screens. The screens and the background task share one, and so one sender. */
export type Services = PhoneServices & {
  /** For the calls that need no token. */
  publicApi: Api;
  session: Session;
  preferences: Preferences;
  flushInBackground: () => Promise<void>;
};

export function createServices(device: Device): Services {
  const phone = { device, connection: createConnection(), photos: createPhotos(device) };
  const session = createSession(phone);

  // Progress is on disk after each item, so the system may suspend the app at any point.
  async function flushInBackground(): Promise<void> {
    await session.restore();

    const now = session.state.getState();
    if (now.status === "signed_in") await now.workspace.flush();
  }

  return {
    ...phone,
    session,
    publicApi: createApi(device, phone.connection.noteContact),
    preferences: createPreferences(),
    flushInBackground,
  };
}
