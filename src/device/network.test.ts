import { setImmediate as settle } from "node:timers/promises";
import { network } from "./network";

jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

const system = jest.requireMock("expo-network");
const subscription = { remove: jest.fn() };

const WIFI = { type: "WIFI", isConnected: true, isInternetReachable: true };
const NO_SIGNAL = { type: "NONE", isConnected: false, isInternetReachable: false };

function watch() {
  const heard: boolean[] = [];
  const stop = network.watch(connected => heard.push(connected));
  const [change] = system.addNetworkStateListener.mock.lastCall;

  return { heard, stop, change };
}

beforeEach(() => {
  system.getNetworkStateAsync.mockResolvedValue(WIFI);
  system.addNetworkStateListener.mockReturnValue(subscription);
});

it("reports the present state and then each change", async () => {
  const { heard, change } = watch();
  await settle();

  change(NO_SIGNAL);
  change(WIFI);

  expect(heard).toEqual([true, false, true]);
});

it("stays quiet when Android repeats itself", async () => {
  const { heard, change } = watch();
  await settle();

  change({ ...WIFI });

  expect(heard).toEqual([true]);
});

it("reports a move from Wi-Fi to mobile data, which may reach the server", async () => {
  const { heard, change } = watch();
  await settle();

  change({ ...WIFI, type: "CELLULAR" });

  expect(heard).toEqual([true, true]);
});

it("counts a warehouse network with no internet as connected", () => {
  const { heard, change } = watch();

  change({ ...WIFI, isInternetReachable: false });

  expect(heard).toEqual([true]);
});

it("doesn't let a slow first answer undo a newer change", async () => {
  const { heard, change } = watch();

  change(NO_SIGNAL);
  await settle();

  expect(heard).toEqual([false]);
});

it("assumes a connection when the phone can't say", async () => {
  system.getNetworkStateAsync.mockRejectedValue(new Error("Unable to access network information"));

  const { heard } = watch();
  await settle();

  expect(heard).toEqual([true]);
});

it("says nothing once stopped", async () => {
  const { heard, stop } = watch();

  stop();
  await settle();

  expect(heard).toEqual([]);
  expect(subscription.remove).toHaveBeenCalled();
});
