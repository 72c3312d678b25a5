import AsyncStorage from "@react-native-async-storage/async-storage";
import { restart, scriptedPhone, signInOn } from "../../testing/work";
import { KEEP_OFFLINE } from "./cache";

const LARGEST_VALUE_ANDROID_READS = 2_000_000;

const queryKey = ["many-tasks"];
const tasks = Array.from({ length: 5_000 }, (_, id) => ({ id, note: "x".repeat(600) }));

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = scriptedPhone();

  const { queryClient } = await signInOn(phone);
  await queryClient.fetchQuery({ queryKey, queryFn: () => tasks, meta: KEEP_OFFLINE });
  await jest.advanceTimersByTimeAsync(5_000);
});

afterEach(() => jest.useRealTimers());

it("has a cache of 3 MB again after a restart", async () => {
  expect((await restart(phone)).queryClient.getQueryData(queryKey)).toEqual(tasks);
});

it("stores no value for it that Android can't read back", async () => {
  const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(Math.max(...values.map(([, text]) => text.length))).toBeLessThan(
    LARGEST_VALUE_ANDROID_READS,
  );
});

it("opens without a cache that is damaged", async () => {
  for (const [name, text] of phone.files) phone.files.set(name, text.slice(0, 100));

  expect((await restart(phone)).queryClient.getQueryData(queryKey)).toBeUndefined();
});

it("frees the space that release 1.0's cache took", async () => {
  await AsyncStorage.setItem("cache", "{}");

  await restart(phone);

  expect(await AsyncStorage.getItem("cache")).toBeNull();
});
