// What a column's heading says that it holds. Each function takes a cell's value, in capitals.

const SERIAL_WORD = /SERIALS?|SN|序列[号號]/;
const FILLER_WORD = /HEADSET|DEVICE|UNIT|PRODUCT|NUMBERS?|NOS?|NR|CODE|产品|设备|整机|码|号/;
const PLAIN_SERIAL_HEADING = new RegExp(`^(${SERIAL_WORD.source}|${FILLER_WORD.source}){1,6}$`);

/** Matches one of these as a word, also in "asset_id", "AssetID" and "Assets". */
function anyWord(words: string): RegExp {
  return new RegExp(
    `(?<![A-Z])(${words})(S|ID|NO|NR|NUM|NUMBERS?|CODE|TAG|ADDRESS|SN|SERIAL\\w*)?(?![A-Z])`,
  );
}

const SERIAL =
  /SERIAL(?!I[SZ])|(?<![A-Z])S[/.]?N(?![A-Z])|SERIEN?-?N(UMMER|R)|DE S[EÉ]RIE|序列[号號]/;

const OTHER_THINGS = [
  anyWord("CARTON|CTN|BOX|PALLET|PACKAGE|CASE|KIT|BATTERY|CONTROLLER|CHARGER|ADAPTER|CABLE|DOCK"),
  anyWord("STRAP|LENS|ACCESSORY|PCBA?|MAINBOARD|MOTHERBOARD|BOARD(?=.S)"),
  /(?<!装)箱|托盘|栈板|电池|手柄|充电|主板|配件/,
];

const OTHER_CODES = [
  anyWord("MAC|IMEI|ICCID|EAN|UPC|GTIN|SSCC|SKU|PART|P/?N|ARTICLE|LOT|BATCH|ASSET|TAG"),
  anyWord("ORDER|PO|INVOICE|RMA|TRACKING|WAYBILL|PHONE|DATE|FIRMWARE|LICEN[CS]E"),
  anyWord("(ITEM|INVENTORY).?(CODE|ID|NO|NUMBER)"),
  /单号|批号|批次|料号|资产|日期/,
];

/** As in "Serial on the box", which says where to find it and not whose it is. */
const WHERE_TO_FIND_IT = /\b(ON|FROM|UNDER) .*/;

const ABOUT_THE_LIST = /\b(LIST|COUNT|QTY|TOTAL|PREFIX)\b|清单|列表|数量/;

const RANGE_START = /(?<![A-Z])(START(ING)?|FIRST)(?![A-Z])|^FROM|FROM\W*$|起始|开始/;

/** "S/N 2" becomes "SN", so that a carton's numbered columns count as one heading. */
export function headingStem(value: string): string {
  return value.replace(/[^\p{L}\d]/gu, "").replace(/(?<!\d)\d{1,2}$/, "");
}

/** It says "serial" and nothing more: "SN", "Headset serial no.". */
export function isPlainSerialHeading(value: string): boolean {
  // Every cell of a file is tried, so most are ruled out before the slower steps.
  if (!/SERIAL|S[^A-Z]*N|序/.test(value)) return false;

  // "No serial" is a placeholder among the serials, and starts no new table.
  if (/^NO[\s-]/.test(value)) return false;

  const stem = headingStem(value);
  return SERIAL_WORD.test(stem) && PLAIN_SERIAL_HEADING.test(stem);
}

function namesOtherThing(value: string): boolean {
  return OTHER_THINGS.some(words => words.test(value.replace(WHERE_TO_FIND_IT, "")));
}

/** It says "serial" among other words, as "Mfr serial (scan)" does, and "Battery SN" doesn't count. */
export function isWordySerialHeading(value: string): boolean {
  return SERIAL.test(value) && !namesOtherThing(value) && !ABOUT_THE_LIST.test(value);
}

export function isModelHeading(value: string): boolean {
  return /MODEL|MODÈLE|型[号號]/.test(value);
}

export function headsSomethingElse(value: string): boolean {
  return (
    namesOtherThing(value) || isModelHeading(value) || OTHER_CODES.some(words => words.test(value))
  );
}

/** Some exports start every heading with a name and a dot: "asset.location". */
function isHeadedAs(word: string, value: string): boolean {
  const stem = headingStem(value.replace(/^\w+\.(?=\w)/, ""));
  return [word, `${word}NAME`, `CURRENT${word}`].includes(stem);
}

export function isSiteHeading(value: string): boolean {
  return isHeadedAs("SITE", value);
}

export function isLocationHeading(value: string): boolean {
  return isHeadedAs("LOCATION", value);
}

/** "Serial from", "Starting SN". */
export function headsRangeStart(value: string): boolean {
  return RANGE_START.test(value);
}
