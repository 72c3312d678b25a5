import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { parseBrokenJson, parseJson } from "../lib/json";
import { FORMAT, migrate, type OldValue, type Shape } from "./migrations";

/** Unless it is whole, `value` is the part that could be read, or undefined. */
export type Stored = { isWhole: boolean; format: number; value: unknown };

const NOTHING: Stored = { isWhole: false, format: FORMAT, value: undefined };

const envelopeSchema = z.object({ format: z.number(), value: z.unknown() });

const NOT_SAVED = "Not saved: this phone's storage is full or failing. Free some space.";

export async function writeStored(key: string, value: unknown): Promise<void> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify({ format: FORMAT, value }));
  } catch (cause) {
    throw new Error(NOT_SAVED, { cause });
  }
}

function decode(text: string | null): Stored {
  if (text === null) return NOTHING;

  const whole = parseJson(text);
  const { data } = envelopeSchema.safeParse(whole ?? parseBrokenJson(text));
  if (!data) return NOTHING;
  if (data.format > FORMAT) throw new Error("This was saved by a newer Baton. Update the app.");

  return { isWhole: whole !== undefined, format: data.format, value: data.value };
}

/** For the user's work. A value that is missing or can't be read is damaged, and stops no other. */
export async function readWhatIsLeft(key: string): Promise<Stored> {
  return decode(await AsyncStorage.getItem(key).catch(() => null));
}

/** For a value that can be had again, and is the same in every format. Null if absent or damaged. */
export async function readStored<Value>(key: string): Promise<Value | null> {
  const { isWhole, value } = decode(await AsyncStorage.getItem(key));
  return isWhole ? (value as Value) : null;
}

/** The value in today's format, or null if it is damaged. `outline` names what it can't do without. */
export function wholeValue<Value>(
  stored: Stored,
  shape: Shape,
  outline: z.ZodType<OldValue>,
): Value | null {
  if (!stored.isWhole || !outline.safeParse(stored.value).success) return null;
  return migrate<Value>(shape, stored.value as OldValue, stored.format);
}

export async function storedKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** Each comes with the rest of its key as `id`. */
export async function readAllStored(prefix: string): Promise<(Stored & { id: string })[]> {
  const keys = await storedKeys(prefix);

  return Promise.all(
    keys.map(async key => ({ id: key.slice(prefix.length), ...(await readWhatIsLeft(key)) })),
  );
}

export async function removeStored(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
