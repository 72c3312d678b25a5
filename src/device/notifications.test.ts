import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { notifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const system = jest.requireMock("expo-notifications");
const [handler] = system.setNotificationHandler.mock.lastCall;

beforeEach(async () => {
  jest.clearAllMocks();
  AppState.currentState = "active";
  await AsyncStorage.clear();
});

it("prompts a user only once", async () => {
  await notifications.requestPermission();
  await notifications.requestPermission();

  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it("makes a channel first, or Android would show no prompt", async () => {
  await notifications.requestPermission();

  const [made] = system.setNotificationChannelAsync.mock.invocationCallOrder;
  const [prompted] = system.requestPermissionsAsync.mock.invocationCallOrder;
  expect(made).toBeLessThan(prompted);
});

it("saves its prompt for when the app is in front", async () => {
  AppState.currentState = "background";
  await notifications.requestPermission();
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();

  AppState.currentState = "active";
  await notifications.requestPermission();
  expect(system.requestPermissionsAsync).toHaveBeenCalled();
});

it("notifies in its own channel", async () => {
  await notifications.show("All sent", "Nothing is waiting.");

  const [channelId] = system.setNotificationChannelAsync.mock.lastCall;
  expect(system.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: "All sent", body: "Nothing is waiting." },
    trigger: { channelId },
  });
});

it("shows a notification while the app is open", async () => {
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it("never fails a sync because the phone won't notify", async () => {
  system.requestPermissionsAsync.mockRejectedValueOnce(new Error("No activity"));
  system.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Not allowed"));

  await expect(notifications.requestPermission()).resolves.toBeUndefined();
  await expect(notifications.show("All sent", "Nothing is waiting.")).resolves.toBeUndefined();
});
