import { Platform } from "react-native";
import { location } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { High: "high" },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const gps = jest.requireMock("expo-location");
const prompt = gps.requestForegroundPermissionsAsync;
const subscription = { remove: jest.fn() };

const NO_FIX = { failure: "no_fix" };

async function startSearch() {
  const stop = new AbortController();
  const result = location.findFix(stop.signal);
  await jest.advanceTimersByTimeAsync(0);

  return { result, stop };
}

function reportPosition(accuracy: number | null, ageMs = 0) {
  const [, listener] = gps.watchPositionAsync.mock.lastCall;
  listener({ coords: { latitude: 41, longitude: 29, accuracy }, timestamp: Date.now() - ageMs });
}

const after = (ms: number, value: unknown) => new Promise(done => setTimeout(done, ms, value));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", "android");
  gps.hasServicesEnabledAsync.mockResolvedValue(true);
  gps.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, status: "undetermined" });
  prompt.mockResolvedValue({ granted: true });
  gps.watchPositionAsync.mockResolvedValue(subscription);
});

afterEach(() => jest.useRealTimers());

it("reads the permission without a prompt", async () => {
  expect(await location.permission()).toBe("undetermined");
  expect(prompt).not.toHaveBeenCalled();
});

it("stops at the first fix within 100 m", async () => {
  const { result } = await startSearch();

  reportPosition(100);

  expect(await result).toEqual({ fix: { lat: 41, lng: 29, accuracyM: 100 } });
  expect(subscription.remove).toHaveBeenCalled();
});

it.each([101, 0, -1, null])("waits for better than an accuracy of %s", async accuracy => {
  const { result } = await startSearch();

  reportPosition(accuracy);
  reportPosition(35);

  expect(await result).toMatchObject({ fix: { accuracyM: 35 } });
});

it("passes over the position that an iPhone remembers from the last stop", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  const { result } = await startSearch();

  reportPosition(5, 600_000);
  reportPosition(35);

  expect(await result).toMatchObject({ fix: { accuracyM: 35 } });
});

it("takes a fix on an Android phone whose clock is ten minutes fast", async () => {
  const { result } = await startSearch();

  reportPosition(5, 600_000);
  reportPosition(35);

  expect(await result).toMatchObject({ fix: { accuracyM: 5 } });
});

it("keeps fixes coming for someone who stands still, with no system dialog", async () => {
  await startSearch();

  expect(gps.watchPositionAsync.mock.lastCall[0]).toEqual({
    accuracy: "high",
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});

it("gives up after 20 seconds of silence", async () => {
  const { result } = await startSearch();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toEqual(NO_FIX);
  expect(subscription.remove).toHaveBeenCalled();
});

it("doesn't count the time spent reading the prompt", async () => {
  prompt.mockReturnValue(after(60_000, { granted: true }));
  const { result } = await startSearch();

  await jest.advanceTimersByTimeAsync(79_000);
  reportPosition(35);

  expect(await result).toHaveProperty("fix");
});

it("ends a watch that starts only after the deadline", async () => {
  gps.watchPositionAsync.mockReturnValue(after(25_000, subscription));
  const { result } = await startSearch();

  await jest.advanceTimersByTimeAsync(20_000);
  expect(await result).toEqual(NO_FIX);

  await jest.advanceTimersByTimeAsync(5_000);
  expect(subscription.remove).toHaveBeenCalled();
});

it("stops looking when the user leaves the screen", async () => {
  const { result, stop } = await startSearch();

  stop.abort();

  expect(await result).toEqual(NO_FIX);
  expect(subscription.remove).toHaveBeenCalled();
});

it("never starts looking for a user who left during the prompt", async () => {
  prompt.mockReturnValue(after(1_000, { granted: true }));
  const { stop } = await startSearch();

  stop.abort();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(gps.watchPositionAsync).not.toHaveBeenCalled();
});

it("still prompts when Android claims that it can't ask again", async () => {
  gps.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  await startSearch();

  expect(prompt).toHaveBeenCalled();
});

it.each([
  ["a refusal", { granted: false }, "denied"],
  [
    "Android's approximate location",
    { granted: true, android: { accuracy: "coarse" } },
    "approximate",
  ],
  ["an iPhone's reduced accuracy", { granted: true, ios: { accuracy: "reduced" } }, "approximate"],
])("reports %s without waiting", async (_, answer, failure) => {
  prompt.mockResolvedValue(answer);

  const { result } = await startSearch();

  expect(await result).toEqual({ failure });
});

it("tells location switched off from a refusal", async () => {
  gps.hasServicesEnabledAsync.mockResolvedValue(false);
  prompt.mockResolvedValue({ granted: false });

  const { result } = await startSearch();

  expect(await result).toEqual({ failure: "switched_off" });
});

it.each(["hasServicesEnabledAsync", "watchPositionAsync"])(
  "has no fix when %s fails",
  async call => {
    gps[call].mockRejectedValue(new Error("Location provider is unavailable"));

    const { result } = await startSearch();

    expect(await result).toEqual(NO_FIX);
  },
);
