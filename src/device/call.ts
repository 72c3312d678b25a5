import { openURL } from "expo-linking";

/** The first number in what operations typed, without a "(0)" after its country code. */
function digitsToDial(phoneNumber: string): string {
  const [first = ""] = /\+?\d([\d ().-]|\/\d)*/.exec(phoneNumber) ?? [];
  const number = first.startsWith("+") ? first.replace("(0)", "") : first;

  return number.replace(/[^+\d]/g, "");
}

export async function call(phoneNumber: string): Promise<void> {
  try {
    await openURL(`tel:${digitsToDial(phoneNumber)}`);
  } catch (cause) {
    throw new Error(`No call was made. The number is ${phoneNumber}.`, { cause });
  }
}
