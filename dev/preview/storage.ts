import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Device } from "../../src/device/device";
import { shrinkToJpeg } from "./jpeg";

const TOKEN = "preview.token";
const FILE = "preview.file.";
const PHOTO = "preview.photo.";

export const keychain: Device["keychain"] = {
  read: () => AsyncStorage.getItem(TOKEN),
  write: token => AsyncStorage.setItem(TOKEN, token),
  remove: () => AsyncStorage.removeItem(TOKEN),
};

export const files: Device["files"] = {
  read: name => AsyncStorage.getItem(FILE + name),
  write: (name, text) => AsyncStorage.setItem(FILE + name, text),
  clear: async () => AsyncStorage.multiRemove(await keysUnder(FILE)),
};

export const photos: Device["photos"] = {
  keep: async (id, uri) => AsyncStorage.setItem(PHOTO + id, await shrinkToJpeg(uri)),
  // In a browser AsyncStorage is localStorage, which can also answer at once.
  uriOf: id => localStorage.getItem(PHOTO + id) ?? "",
  read: readPhoto,
  list: async () => (await keysUnder(PHOTO)).map(key => key.slice(PHOTO.length)),
  remove: id => AsyncStorage.removeItem(PHOTO + id),
};

async function readPhoto(id: string): Promise<Blob | null> {
  const uri = photos.uriOf(id);
  if (!uri) return null;

  const response = await fetch(uri);
  return new File([await response.blob()], `${id}.jpg`, { type: "image/jpeg" });
}

async function keysUnder(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}
