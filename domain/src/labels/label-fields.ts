import { GROUP_SEPARATOR, type Field } from "./field";
import { gs1Fields, serialInDigitalLink, startsWithProductField } from "./gs1";
import { textFields } from "./text-fields";

const ISO_15434_HEADER = "[)>";
const RECORD_SEPARATOR = "\u001E";

const PART_SEPARATOR = new RegExp(`[,;|\\t\\r\\n${GROUP_SEPARATOR}]`);

/** A scanner that acts as a keyboard can't type GS1's separator, and is set to send one of these. */
const TYPED_GROUP_SEPARATOR = /[ ~]|\^\]|<GS>|\{GS\}/;

const LINK_HOST = /^HTTPS?:\/\/[^/?#]*/;

/** A carton label such as `V3,SSCC…,GTIN…,QTY2,S…,S…`, whose names are joined to their values. */
const JOINED_NAMES = /(?:^|,)(?:SSCC|GTIN)\d/;

function partsOf(text: string): string[] {
  const parts = text.split(PART_SEPARATOR);
  return parts.map(part => part.trim()).filter(Boolean);
}

/** The data identifier S stands for a serial. The others, such as 1P and Q, don't. */
function identifiedField(part: string): Field {
  const isSerialField = /^S(?!S?CC\d)/.test(part);
  return isSerialField ? { value: part.slice(1), role: "serial" } : { value: part, role: "other" };
}

function gs1OrTextFields(part: string): Field[] {
  if (!/^\d/.test(part)) return textFields(part);
  return part.split(TYPED_GROUP_SEPARATOR).flatMap(each => gs1Fields(each) ?? textFields(each));
}

function plainFields(text: string, isGs1: boolean): Field[] {
  const parts = partsOf(text);
  const hasGs1 = isGs1 || parts.some(startsWithProductField);

  return hasGs1 ? parts.flatMap(gs1OrTextFields) : textFields(text);
}

/** A record opens with its format: 05 holds GS1 fields, 06 data identifiers and 12 worded names. */
function iso15434Fields(record: string): Field[] {
  const [format, ...parts] = partsOf(record);
  if (format === "06") return parts.map(identifiedField);

  return plainFields(parts.join("\n"), format === "05");
}

function decodeLink(text: string): string {
  return text.replace(/%([0-7][0-9A-F])/g, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

function linkFields(link: string): Field[] {
  const serial = serialInDigitalLink(link);
  if (serial) return [{ value: decodeLink(serial), role: "serial" }];

  return textFields(decodeLink(link.replace(LINK_HOST, "")));
}

/** Takes a label apart by its format. `isGs1` is true when the scanner said that it read GS1. */
export function labelFields(label: string, isGs1: boolean): Field[] {
  if (label.startsWith(ISO_15434_HEADER)) {
    return label.slice(ISO_15434_HEADER.length).split(RECORD_SEPARATOR).flatMap(iso15434Fields);
  }
  if (LINK_HOST.test(label)) return linkFields(label);
  if (JOINED_NAMES.test(label)) return partsOf(label).map(identifiedField);

  return plainFields(label, isGs1);
}
