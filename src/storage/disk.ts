import AsyncStorage from "@react-native-async-storage/async-storage";
import { FORMAT, migrate, type OldValue, type Shape } from "./migrations";

type WithFormat<Value> = { format: number; value: Value };

const NOT_SAVED = "Not saved: this phone's storage is full or failing. Free some space.";

export async function writeStored(key: string, value: unknown): Promise<void> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify({ format: FORMAT, value }));
  } catch (cause) {
    throw new Error(NOT_SAVED, { cause });
  }
}

/** Null means that nothing is stored. A failed read rejects. */
export async function readWithFormat<Value>(key: string): Promise<WithFormat<Value> | null> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return null;

  const stored = JSON.parse(text) as WithFormat<Value>;
  if (stored.format > FORMAT) throw new Error("This was saved by a newer Baton. Update the app.");

  return stored;
}

/** For a value whose shape is the same in every format. */
export async function readStored<Value>(key: string): Promise<Value | null> {
  const stored = await readWithFormat<Value>(key);
  return stored && stored.value;
}

export async function storedKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

export async function readAllStored<Value>(prefix: string, shape: Shape): Promise<Value[]> {
  const keys = await storedKeys(prefix);
  const stored = await Promise.all(keys.map(key => readWithFormat<OldValue>(key)));

  return stored
    .filter(each => each !== null)
    .map(({ value, format }) => migrate<Value>(shape, value, format));
}

export async function removeStored(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
