import AsyncStorage from "@react-native-async-storage/async-storage";

/** Raising this needs a migration in `readStored`: what a released version wrote must still open. */
const FORMAT = 1;

const NOT_SAVED = "Not saved: this phone's storage is full or failing. Free some space.";

export async function writeStored(key: string, value: unknown): Promise<void> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify({ format: FORMAT, value }));
  } catch (cause) {
    throw new Error(NOT_SAVED, { cause });
  }
}

/** Null means that nothing is stored. A failed read rejects. */
export async function readStored<Value>(key: string): Promise<Value | null> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return null;

  const { format, value } = JSON.parse(text) as { format: number; value: Value };
  if (format !== FORMAT) throw new Error("This was saved by a newer Baton. Update the app.");

  return value;
}

export async function storedKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

export async function readAllStored<Value>(prefix: string): Promise<Value[]> {
  const keys = await storedKeys(prefix);
  const values = await Promise.all(keys.map(key => readStored<Value>(key)));

  return values.filter(value => value !== null);
}

export async function removeStored(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
