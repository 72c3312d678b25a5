import { describe, expect, it } from "vitest";
import { indexListedSerials } from "./listed-serials";
import { readLabel } from "./read-label";

const nothingKnown = { listed: null, isKnown: () => false };
const listing = (...serials) => ({ ...nothingKnown, listed: indexListedSerials(serials) });
const knowing = (...serials) => ({ listed: null, isKnown: serial => serials.includes(serial) });

const shipment = listing("QM4C100017", "QM4C100018", "QM4C100025");

function doubtAbout(text, context) {
  const reading = readLabel(text, context);

  expect(reading).toMatchObject({ kind: "serial", serial: text });
  return reading.doubt;
}

describe("a product barcode", () => {
  it.each([
    ["an EAN-13", "4006381333931"],
    ["a UPC-A", "036000291452"],
    ["an ITF-14", "14006381333938"],
    ["a GS1 label with no serial", "010400638133393110BATCH4"],
  ])("is a row to check when it is %s", (_, text) => {
    expect(doubtAbout(text, nothingKnown)).toEqual({ reason: "product_barcode" });
  });

  it("is not just any thirteen digits", () => {
    expect(doubtAbout("4006381333932", nothingKnown)).toBeUndefined();
  });

  it("is a serial when the shipment lists it", () => {
    expect(doubtAbout("4006381333931", listing("4006381333931"))).toBeUndefined();
  });
});

it.each([
  ["a pallet's number", "00340123450000000017", "pallet_code"],
  ["a MAC address", "3C-22-FB-10-9A-0E", "network_address"],
])("doubts %s without a list", (_, text, reason) => {
  expect(doubtAbout(text, nothingKnown)).toEqual({ reason });
});

describe("a serial that is buried in a longer code", () => {
  const offer = { reason: "buried", suggestion: "QM4C100017" };

  it.each(["1S82KT0004GEQM4C100017", "QM4C10001710B44", "QM4C100017-02", "X9QM4C100017Y"])(
    "is offered from the list: %s",
    text => {
      expect(doubtAbout(text, shipment)).toEqual(offer);
    },
  );

  it("is offered from the fleet, and the lot behind it is not", () => {
    expect(doubtAbout("QM4C10001710BATCH4", knowing("QM4C100017"))).toEqual(offer);
  });

  it.each(["10BATCH4", "11260315"])("is offered without a list when GS1 runs on into %s", tail => {
    expect(readLabel(`010400638133393121QM4C100017${tail}`, nothingKnown).doubt).toEqual(offer);
  });

  it("is itself the row to check when the code is too long to be a serial", () => {
    expect(readLabel("010400638133393110BATCH421QM4C100017", shipment)).toEqual({
      kind: "serial",
      serial: "QM4C100017",
      doubt: { reason: "buried" },
    });
  });
});

describe("a serial that is already scanned", () => {
  const context = { ...nothingKnown, isScanned: serial => serial === "QM4C100017" };
  const repeat = { reason: "repeat", suggestion: "QM4C100017" };

  it.each(["SQM4C100017", "SN-QM4C100017"])("is seen again in %s", text => {
    expect(doubtAbout(text, context)).toEqual(repeat);
  });

  it("is seen behind its prefix on a carton", () => {
    expect(readLabel("SQM4C100017,SQM4C100018", context).doubts.get("SQM4C100017")).toEqual(repeat);
  });

  it.each([
    ["it was cut short", "QM4C1000", "QM4C100018"],
    ["they differ by leading zeros", "730516", "00730516"],
  ])("casts no doubt on the next when %s", (_, scanned, next) => {
    const isScanned = serial => serial === scanned;

    expect(doubtAbout(next, { ...nothingKnown, isScanned })).toBeUndefined();
  });

  it("raises no doubt as itself", () => {
    expect(doubtAbout("QM4C100017", context)).toBeUndefined();
  });
});

describe("a value that the shipment doesn't list", () => {
  it.each(["301-00450-02", "BOX-014"])("is a row to check when its length is odd: %s", text => {
    expect(doubtAbout(text, shipment)).toEqual({ reason: "unlike_list" });
  });

  it("offers itself without its prefix when that has the list's length", () => {
    expect(doubtAbout("SQM4C100944", shipment)?.suggestion).toBe("QM4C100944");
  });

  it("raises no doubt for lacking the prefix that the whole list carries", () => {
    expect(doubtAbout("QM4C100944", listing("SQM4C100017"))).toBeUndefined();
  });

  it("raises no doubt when it looks like the listed serials", () => {
    expect(doubtAbout("QM4C100944", shipment)).toBeUndefined();
  });

  it("raises no doubt when the fleet has it", () => {
    expect(
      doubtAbout("OLD-0042", { ...knowing("OLD-0042"), listed: shipment.listed }),
    ).toBeUndefined();
  });

  it("raises no doubt when the list is empty", () => {
    expect(doubtAbout("QM4C100944", listing())).toBeUndefined();
  });
});

describe("a typo", () => {
  it.each([
    ["QM4C1OOO17", "QM4C100017"],
    ["QM4CI000L7", "QM4C100017"],
    ["QM4C10001B", "QM4C100018"],
    ["QM4C1000ZS", "QM4C100025"],
  ])("in %s offers %s", (text, suggestion) => {
    expect(doubtAbout(text, shipment)).toEqual({ reason: "look_alike", suggestion });
  });

  it("offers the listed serial when a digit was typed for its letter", () => {
    expect(doubtAbout("PR0-4417", listing("PRO-4417"))?.suggestion).toBe("PRO-4417");
  });

  it("offers a known serial when there is no list", () => {
    expect(doubtAbout("QM4C1OOO17", knowing("QM4C100017"))?.suggestion).toBe("QM4C100017");
  });

  it("offers neither of two listed serials that it could be", () => {
    expect(doubtAbout("QMOO17", listing("QM0O17", "QMO017"))).toEqual({ reason: "look_alike" });
  });
});

describe("scans that ran together", () => {
  it.each([
    ["both are listed", "QM4C100017QM4C100018", shipment],
    ["neither is known", "QM4C100017QM4C100018", nothingKnown],
    ["there were three", "QM4C100025QM4C100017QM4C100018", shipment],
  ])("offer the last one when %s", (_, text, context) => {
    expect(doubtAbout(text, context)).toEqual({ reason: "run_together", suggestion: "QM4C100018" });
  });

  it("are not seen in a long serial padded with zeros", () => {
    expect(doubtAbout("0000000000004417", nothingKnown)).toBeUndefined();
  });
});
