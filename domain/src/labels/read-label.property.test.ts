import * as fc from "fast-check";
import { expect, it } from "vitest";
import { isSerial } from "../schemas/custody";
import { indexListedSerials } from "./listed-serials";
import { readLabel } from "./read-label";
import { tidySerial } from "./tidy";

const RUNS = { seed: 7, numRuns: 5_000 };

const list = Array.from({ length: 200 }, (_, index) => `QM4C${100_001 + index}`);
const shipment = { listed: indexListedSerials(list), isKnown: () => false };

const separator = fc.constantFrom(...',;|/:=&_ "\t\n\u001D\u001E');
const marks = ["]C1", "[)>\u001E06\u001D", "https://example.org/", "(21)", "S/N: ", "序列号"];
const codes = ["0104006381333931", "21", "10", "S", "SN", "1S", "1P", "QTY2", "GTIN0", "-"];
const otherValues = ["BATCH4", "301-00450-02", "3C22FB109A0E", "2026-03-15", "PO26031544"];

const piece = fc.oneof(
  separator,
  fc.constantFrom(...marks, ...codes, ...otherValues),
  fc.string({ maxLength: 4 }),
  fc.string({ unit: "binary", maxLength: 2 }),
);
const surrounding = fc.array(piece, { maxLength: 6 }).map(pieces => pieces.join(""));
const listedSerial = fc.constantFrom(...list);

function rowsOf(text) {
  const reading = readLabel(text, shipment);

  if (reading.kind === "invalid") return [];
  if (reading.kind === "serial") return [{ serial: reading.serial, doubt: reading.doubt }];
  return reading.serials.map(serial => ({ serial, doubt: reading.doubts?.get(serial) }));
}

const undoubted = text => rowsOf(text).flatMap(row => (row.doubt ? [] : row.serial));

function forAnySurrounding(check) {
  const property = fc.property(surrounding, listedSerial, surrounding, (before, serial, after) =>
    check(`${before}${serial}${after}`, serial),
  );
  return fc.check(property, RUNS).counterexample;
}

it("gives only values that fit the serial's pattern", () => {
  expect(forAnySurrounding(text => rowsOf(text).every(row => isSerial(row.serial)))).toBeNull();
});

it("never gives, without a doubt, a serial that the label doesn't hold", () => {
  const holdsAll = text => undoubted(text).every(serial => tidySerial(text).includes(serial));

  expect(forAnySurrounding(holdsAll)).toBeNull();
});

it("never gives or offers another listed serial", () => {
  const namesNoOther = (text, serial) =>
    rowsOf(text)
      .flatMap(row => [row.serial, row.doubt?.suggestion])
      .every(each => each === serial || !list.includes(each));

  expect(forAnySurrounding(namesNoOther)).toBeNull();
});

it("gives the listed serial, a row to check or a refusal", () => {
  const isSafe = (text, serial) => undoubted(text).length === 0 || undoubted(text).includes(serial);

  expect(forAnySurrounding(isSafe)).toBeNull();
});

it("always takes a listed serial that stands between separators", () => {
  const label = fc.tuple(surrounding, separator, listedSerial, separator, surrounding);
  const isTaken = fc.property(label, parts => undoubted(parts.join("")).includes(parts[2]));

  expect(fc.check(isTaken, RUNS).counterexample).toBeNull();
});
