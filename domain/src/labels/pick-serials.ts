import { isSerial, type Serial } from "../schemas/custody";
import { findInside } from "./buried";
import { possibleSerials, recognize, type LabelContext } from "./context";
import { otherCodeDoubt, type Doubt } from "./doubts";
import { WORD, type Field } from "./field";
import { hasLetter, roughlyLike, shapedLike, withSharedShape } from "./shape";

/** `doubt` is what the label leaves open. Doubts about the value itself are added later. */
export type PickedSerial = { serial: Serial; doubt?: Doubt };

type Label = { text: string; fields: Field[] };

const UNNAMED: Doubt = { reason: "unnamed" };
const BURIED: Doubt = { reason: "buried" };

/** A stray separator, quotes, or the start and stop character of Code 39. */
const LONE_VALUE = /^[,;|*"\s]*([A-Z0-9-]+)[,;|*"\s]*$/;
const DATE = /^\d{4}-\d\d-\d\d$/;

/** A shorter number in free text is more likely a quantity, a postcode or part of a serial. */
const SHORTEST_GUESSED_NUMBER = 8;

/** Of the fields beside a label's serials, those that have their shape. The rest are ignored. */
function othersLike(serials: Serial[], fields: Field[]): PickedSerial[] {
  if (fields.length === 0) return [];

  const hasShape = shapedLike(serials);
  const isRoughlyAlike = roughlyLike(serials);

  return fields.flatMap(({ value, role }) => {
    const alike = possibleSerials(value).find(hasShape);
    if (alike) return { serial: alike, doubt: role === "other" ? UNNAMED : undefined };

    if (role === "other" || !isSerial(value) || !isRoughlyAlike(value)) return [];
    return { serial: value, doubt: role === "serial" ? undefined : UNNAMED };
  });
}

/** Listed or known serials that stand between separators, or fill a field. */
function recognized({ text, fields }: Label, context: LabelContext): PickedSerial[] {
  const values = new Set([...fields.map(field => field.value), ...(text.match(WORD) ?? [])]);
  const serials = [...values].flatMap(value => recognize(value, context) ?? []);
  if (serials.length === 0) return [];

  const rest = fields.filter(field => !recognize(field.value, context));
  return [...serials.map(serial => ({ serial })), ...othersLike(serials, rest)];
}

function fromSerialField({ value, shorterValue }: Field): PickedSerial {
  if (!shorterValue) return { serial: value };
  return { serial: value, doubt: { reason: "buried", suggestion: shorterValue } };
}

/** Values that the label itself calls serials. */
function named({ fields }: Label): PickedSerial[] {
  const serialFields = fields.filter(field => field.role === "serial" && isSerial(field.value));
  if (serialFields.length === 0) return [];

  const serials = serialFields.map(field => field.value);
  const rest = fields.filter(field => field.role !== "serial");
  return [...serialFields.map(fromSerialField), ...othersLike(serials, rest)];
}

/** A label that is one value and nothing else. */
function whole({ text, fields }: Label): PickedSerial[] {
  const serial = LONE_VALUE.exec(text)?.[1] ?? "";
  const roles = fields.map(field => field.role);
  if (!isSerial(serial) || roles.includes("serial")) return [];

  return [{ serial, doubt: roles.includes("other") ? { reason: "product_barcode" } : undefined }];
}

function unnamedValues(fields: Field[]): Serial[] {
  const values = fields.filter(field => field.role === "unnamed").map(field => field.value);
  return values.filter(value => isSerial(value) && !DATE.test(value));
}

/** Several values of one shape, as on a carton's label. */
function series({ fields }: Label): PickedSerial[] {
  const serials = withSharedShape(unnamedValues(fields));
  const taken = new Set(serials);
  const rest = fields.filter(field => !taken.has(field.value));

  return [...serials.map(serial => ({ serial })), ...othersLike(serials, rest)];
}

function buriedKnown({ text }: Label, context: LabelContext): PickedSerial[] {
  const serial = findInside(text, context.isKnown);
  return serial ? [{ serial, doubt: BURIED }] : [];
}

/** What could be the serial, on a label that doesn't say. Each is a row to check. */
function guessed({ fields }: Label, { listed }: LabelContext): PickedSerial[] {
  return unnamedValues(fields)
    .filter(value => hasLetter(value) || value.length >= SHORTEST_GUESSED_NUMBER)
    .filter(value => !otherCodeDoubt(value) && !listed?.isUnlike(value))
    .map(serial => ({ serial, doubt: UNNAMED }));
}

/** The serials on a label that has no listed or known one, by the surest way that finds any. */
function unrecognized(label: Label, context: LabelContext): PickedSerial[] {
  for (const pick of [named, whole, series, buriedKnown, guessed]) {
    const picked = pick(label, context);
    if (picked.length > 0) return picked;
  }

  return [];
}

export function pickSerials(label: Label, context: LabelContext): PickedSerial[] {
  const sure = recognized(label, context);
  if (sure.length > 0) return sure;

  const picked = unrecognized(label, context);
  const words = label.text.match(WORD) ?? [];
  const listed = words.map(word => context.listed?.buriedIn(word)).find(Boolean);
  if (!listed) return picked;

  // The label is most likely that listed headset's, so nothing else on it is taken unchecked.
  if (!picked.some(({ serial }) => serial.includes(listed)))
    return [{ serial: listed, doubt: BURIED }];
  return picked.map(({ serial, doubt }) => ({ serial, doubt: doubt ?? UNNAMED }));
}
