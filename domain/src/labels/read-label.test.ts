import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { isSerial } from "../schemas/custody";
import { indexListedSerials } from "./listed-serials";
import { readLabel } from "./read-label";

const GS = "\u001D";

const nothingKnown = { listed: null, isKnown: () => false };
const shipment = { ...nothingKnown, listed: indexListedSerials(["QM4C100017", "QM4C100018"]) };

const sound = serial => ({ kind: "serial", serial });

describe("a plain serial", () => {
  it.each([
    ["lower case", "qm4c100017"],
    ["spaces and a line end around it", "  QM4C100017\r\n"],
    ["full-width letters", "ＱＭ４Ｃ１０００１７"],
    ["a pasted zero-width space", "QM4C100017\u200B"],
    ["a scanner's framing characters", "\u0002QM4C100017\u0003"],
    ["a scanner's Code 128 identifier", "]C0QM4C100017"],
    ["a separator that a decoder left in front", `${GS}QM4C100017`],
    ["a comma after it", "QM4C100017,"],
  ])("is read through %s", (_, text) => {
    expect(readLabel(text, nothingKnown)).toStrictEqual(sound("QM4C100017"));
  });

  it("keeps its hyphen when a keyboard made a dash of it", () => {
    expect(readLabel("QM4C–100017", nothingKnown)).toEqual(sound("QM4C-100017"));
  });

  it("keeps its leading zeros", () => {
    expect(readLabel("00730516", nothingKnown)).toEqual(sound("00730516"));
  });

  it.each(["21QM100017", "10QM100017", "010400638133393221QM4C100017"])(
    "stays whole when it only starts like GS1: %s",
    text => {
      expect(readLabel(text, nothingKnown)).toEqual(sound(text));
    },
  );

  it.each(["", "ab!", "QM123", "Q".repeat(33), "QM4C 100017", "https://example.com/manual"])(
    "is not %j",
    text => {
      expect(readLabel(text, shipment)).toEqual({ kind: "invalid" });
    },
  );
});

describe("a GS1 label", () => {
  it.each([
    "010400638133393121QM4C100099",
    "]C1010400638133393121QM4C100099",
    "]d2010400638133393121QM4C100099",
    `${GS}010400638133393121QM4C100099`,
    `010400638133393121QM4C100099${GS}10BATCH4`,
    `01040063813339311126031510BATCH4${GS}21QM4C100099`,
    `21QM4C100099${GS}0104006381333931`,
    "]C121QM4C100099",
    "(01)04006381333931(21)QM4C100099",
    "https://id.example.org/01/04006381333931/21/QM4C100099",
    "https://example.org/p/01/04006381333931/10/BATCH4/21/qm4c100099?11=260315",
  ])("gives its serial: %j", text => {
    expect(readLabel(text, shipment)).toEqual(sound("QM4C100099"));
  });

  it("is not taken apart when the whole of it is a known serial", () => {
    const whole = "010400638133393121QM4C100099";

    expect(readLabel(whole, { listed: null, isKnown: each => each === whole })).toEqual(
      sound(whole),
    );
  });

  it("is invalid when its serial is too short for a headset", () => {
    expect(readLabel("010400638133393121A1", shipment)).toEqual({ kind: "invalid" });
  });
});

describe("a prefix", () => {
  it.each(["SQM4C100017", "SN:QM4C100017", "S/N QM4C100017"])("comes off %s", text => {
    expect(readLabel(text, shipment)).toEqual(sound("QM4C100017"));
  });

  it("stays on when the rest is unknown", () => {
    expect(readLabel("SQM4C100017", nothingKnown)).toEqual(sound("SQM4C100017"));
  });

  it("stays on when the whole is known too", () => {
    const context = { ...shipment, isKnown: serial => serial === "SQM4C100017" };

    expect(readLabel("SQM4C100017", context)).toEqual(sound("SQM4C100017"));
  });
});

describe("a carton label", () => {
  const carton = { kind: "carton", serials: ["QM4C100017", "QM4C100018"] };

  it.each([",", ", ", ";", "\n", "\r\n", "\t", "|", "，"])("may be separated by %j", separator => {
    expect(readLabel(`qm4c100017${separator}QM4C100018`, nothingKnown)).toEqual(carton);
  });

  it("names each serial once", () => {
    expect(readLabel("QM4C100017,QM4C100018,QM4C100017,", shipment)).toEqual(carton);
  });

  it("may hold other text beside listed serials", () => {
    expect(readLabel("QTY: 2\nQM4C100017\nQM4C100018", shipment)).toEqual(carton);
  });

  it("is not a sentence with commas", () => {
    expect(readLabel("Fragile, upright, keep dry", shipment)).toEqual({ kind: "invalid" });
  });
});

it("gives only real serials, whatever is scanned", () => {
  const piece = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom(GS, "]C1", "(21)", "21", "0104006381333931", "QM4C100017", ",", "S"),
  );

  const givesOnlySerials = fc.property(fc.array(piece), pieces => {
    const reading = readLabel(pieces.join(""), shipment);

    if (reading.kind === "invalid") return true;
    return reading.kind === "carton" ? reading.serials.every(isSerial) : isSerial(reading.serial);
  });

  expect(fc.check(givesOnlySerials, { seed: 7, numRuns: 2_000 }).counterexample).toBeNull();
});
