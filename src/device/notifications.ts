import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { AppState } from "react-native";
import { ignore } from "../lib/errors";
import type { Device } from "./device";

const CHANNEL = "sent-work";

// Android reports "denied" before it has ever asked, so the app remembers that itself.
const ASKED_KEY = "asked-to-notify";

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Sent work",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function askOnce(): Promise<void> {
  // A prompt can't appear over another app, and there is only one chance.
  if (AppState.currentState !== "active" || (await AsyncStorage.getItem(ASKED_KEY))) return;

  // Android prompts only for an app that has a channel.
  await createChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  await AsyncStorage.setItem(ASKED_KEY, "yes");
}

async function show(title: string, body: string): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body },
    trigger: { channelId: CHANNEL },
  });
}

export const notifications: Device["notifications"] = {
  requestPermission: () => askOnce().catch(ignore),
  show: (title, body) => show(title, body).catch(ignore),
};
