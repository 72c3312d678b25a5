import { describe, expect, it } from "vitest";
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

describe("a list that carries the prefix S", () => {
  const prefixed = { ...nothingKnown, listed: indexListedSerials(["SQM4C100017"]) };

  it.each(["QM4C100017", "SQM4C100017", "S/N: QM4C100017", "010400638133393121QM4C100017"])(
    "gives the headset one serial on every label: %s",
    text => {
      expect(readLabel(text, prefixed)).toEqual(sound("SQM4C100017"));
    },
  );

  it("leaves a headset that its plain label finds later", () => {
    const fleet = { listed: null, isKnown: serial => serial === "SQM4C100017" };

    expect(readLabel("QM4C100017", fleet)).toEqual(sound("SQM4C100017"));
  });

  it("makes no second record of a headset that the fleet has under its plain serial", () => {
    const context = { ...prefixed, isKnown: serial => serial === "QM4C100017" };

    expect(readLabel("QM4C100017", context)).toEqual(sound("QM4C100017"));
  });
});

describe("a carton label", () => {
  const carton = { kind: "carton", serials: ["QM4C100017", "QM4C100018"] };

  it.each([",", ", ", ";", "\n", "\r\n", "\t", "|", "，", " ", "/", "、", GS])(
    "may be separated by %j",
    separator => {
      expect(readLabel(`qm4c100017${separator}QM4C100018`, nothingKnown)).toEqual(carton);
    },
  );

  it("names each serial once", () => {
    expect(readLabel("QM4C100017,QM4C100018,QM4C100017,", shipment)).toEqual(carton);
  });

  it("may hold other text beside listed serials", () => {
    expect(readLabel("QTY: 2\nQM4C100017\nQM4C100018", shipment)).toEqual(carton);
  });

  it("may hold other text when there is no list", () => {
    expect(readLabel("QTY: 2,BOX-0014,QM4C100017,QM4C100018", nothingKnown)).toEqual(carton);
  });

  it.each([shipment, nothingKnown])("may join each field's name to its value", context => {
    const text =
      "V3,SSCC340123450000000017,GTIN04006381333931,MPNQ4/B,QTY2,SQM4C100017,SQM4C100018";

    expect(readLabel(text, context)).toEqual(carton);
  });

  it("brings an unlisted serial of the same shape along, without its prefix", () => {
    expect(readLabel("SQM4C100017,SQN5D200944", shipment)).toEqual({
      kind: "carton",
      serials: ["QM4C100017", "QN5D200944"],
    });
  });

  it("has a value checked that shares only its length with the serials", () => {
    expect([...readLabel("QM4C100017,PO26031544", shipment).doubts.keys()]).toEqual(["PO26031544"]);
  });

  it("may list random serials", () => {
    const serials = ["F9GZ3LMNP0", "C02XK1ABJG", "7HD4RR81QW"];

    expect(readLabel(serials.join(), nothingKnown)).toEqual({ kind: "carton", serials });
  });

  it("is not a sentence with commas", () => {
    expect(readLabel("Fragile, upright, keep dry", shipment)).toEqual({ kind: "invalid" });
  });
});
