// Ways for one value in the phone's storage to go bad.
import AsyncStorage from "@react-native-async-storage/async-storage";

/** The key under this prefix whose value has this text in it. */
export async function keyHolding(prefix: string, text: string) {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.find(([key, value]) => key.startsWith(prefix) && value.includes(text))[0];
}

/** Cuts the value off in the middle of where this text first appears. */
export async function cutOffIn(key: string, text: string) {
  const value = await AsyncStorage.getItem(key);
  await AsyncStorage.setItem(key, value.slice(0, value.indexOf(text) + text.length - 2));
}

const getItem = jest.mocked(AsyncStorage.getItem);
const workingGetItem = getItem.getMockImplementation();

export function failToRead(badKey: string) {
  getItem.mockImplementation(key =>
    key === badKey ? Promise.reject(new Error("I/O error")) : workingGetItem(key),
  );
}

export function readNormally() {
  getItem.mockImplementation(workingGetItem);
}

afterEach(readNormally);

export const waysToLoseAValue = [
  ["gone", key => AsyncStorage.removeItem(key)],
  ["empty", key => AsyncStorage.setItem(key, "")],
  ["not JSON", key => AsyncStorage.setItem(key, "\0\0\0")],
  ["other JSON", key => AsyncStorage.setItem(key, '{"format":1,"value":7}')],
  ["unreadable", failToRead],
];
