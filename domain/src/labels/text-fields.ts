import { WORD, type Field } from "./field";

const SERIAL_NAMES = [
  ...["S[/.]?N", "S\\.? ?NO", "SER\\.?", "[A-Z]*SERIALS?", "\\(21\\)", "\\(S\\)"],
  ...["序列[号號码]", "序號", "机身编?[号码]", "出厂编号"],
];

const OTHER_NAMES = [
  ...["MODEL", "M?P/?N", "PART", "SKU", "EAN", "UPC", "GTIN", "SSCC", "FCC", "DATE", "MFG", "EXP"],
  ...["MAC", "WI-?FI", "BT", "IMEI", "EID", "LOT", "BATCH", "P/?O", "ORDER"],
  ...["CARTON", "CTN", "BOX", "PALLET", "\\((?!21)\\d{2,4}\\)", "\\(\\d{0,2}[PQT]\\)"],
  ...["[型批箱料单][号號]", "批次", "日期"],
];

/** An English name starts a word. Chinese has no spaces, so its names can start anywhere. */
const NAME_START = "(?:\\b|_|(?![A-Z]))";
const NAME_ENDING = "(?:[ _-]?(?:NUMBERS?|NUM|NOS?|NR|ID|ADDRESS|S/?N|[号码]))?\\d{0,2}";
const PUNCTUATION = "[\\s\"'.:=#>/()[\\]【】-]*";
const LONGEST_NAME = 28;

/** Matches text that ends with one of these names, such as `Serial No. ` or `"model":"`. */
function endingWith(names: string[]): RegExp {
  return new RegExp(`${NAME_START}(?:${names.join("|")})${NAME_ENDING}${PUNCTUATION}$`);
}

const ENDS_WITH_SERIAL_NAME = endingWith(SERIAL_NAMES);
const ENDS_WITH_OTHER_NAME = endingWith(OTHER_NAMES);

/** In `SN: AB1234/56` the name is for the whole value, and AB1234 is only a part of it. */
const VALUE_CONTINUES = /^[._/+][A-Z0-9]/;

/** `S/N` joined to its value, but not `S/NO` or `S/N2:`. */
const JOINED_SERIAL_NAME = /(^|\s)S\/N(?!O\b|\d{1,2}\b)-?/g;

function roleBetween(before: string, after: string): Field["role"] {
  if (ENDS_WITH_OTHER_NAME.test(before)) return "other";
  return ENDS_WITH_SERIAL_NAME.test(before) && !VALUE_CONTINUES.test(after) ? "serial" : "unnamed";
}

function endOf(match: RegExpExecArray): number {
  return match.index + match[0].length;
}

/** A sentence's words fit the serial's pattern too, and so does a name such as `SERIAL2:`. */
function isValue(match: RegExpExecArray): boolean {
  const after = match.input.slice(endOf(match), endOf(match) + 2);
  return /\d/.test(match[0]) && !/^"?[:=]/.test(after);
}

/** The values in free text, JSON or a query string, each named by the words in front of it. */
export function textFields(text: string): Field[] {
  const spaced = text.replace(JOINED_SERIAL_NAME, "$1S/N ");
  const values = [...spaced.matchAll(WORD)].filter(isValue);

  return values.map((match, place) => {
    const previous = values[place - 1];
    const before = spaced.slice(previous ? endOf(previous) : 0, match.index).slice(-LONGEST_NAME);
    const after = spaced.slice(endOf(match), endOf(match) + 2);

    return { value: match[0], role: roleBetween(before, after) };
  });
}
