import * as SecureStore from "expo-secure-store";
import type { Device } from "./device";

const KEY = "session-token";

// By default a locked iPhone refuses the read, and the background flush runs on locked phones.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: Device["keychain"] = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: token => SecureStore.setItemAsync(KEY, token, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
