import { limits } from "@baton/domain";
import { describe, expect, it } from "vitest";
import { manySerials } from "../../../testing/inputs";
import { csv, fileWith } from "../testing/list-files";
import { readList } from "./read-list";

const [A, B, C] = ["QM4C100017", "QM4C100018", "QM4C100019"];

describe("a list is refused", () => {
  it.each([
    [
      "a repeated serial",
      ["SN", A, "", B, A.toLowerCase()],
      `${A} is listed twice, in row 2 and row 5`,
    ],
    ["a rounded serial", ["SN", "3.52099E+17"], "In row 2, a spreadsheet rounded"],
    ["one rounded in Europe", ["No.;SN", "1;3,52099E+17"], "In row 2, a spreadsheet rounded"],
    ["a mistyped serial", ["SN", A, "n/a", B], 'In row 3, "n/a" is not a headset serial'],
    ["a mistyped first serial", ["QM4C 100016", A, B], 'In row 1, "QM4C 100016" is not'],
    [
      "a word as first serial",
      ["Code,Box", "tbd,BOX-001", `${A},BOX-001`, `${B},BOX-001`],
      'In row 2, "tbd" is not',
    ],
    ["being pasted twice", [A, B, A, B], `${A} is listed twice`],
    ["a mistyped last serial", ["SN", A, "", "QM4C_100018"], 'In row 4, "QM4C_100018" is not'],
    ["an order number on top", ["PO-88-12045", A, B], 'In row 1, "PO-88-12045" is unlike'],
    ["a placeholder", ["SN", A, "missing", B], 'In row 3, "missing" is a placeholder'],
    ["a row that slipped sideways", ["SN,Note", A, `,${B}`, C], `In row 3, "${B}" is outside`],
    ["an empty serial column", ["SN,Board", ",ZT900044"], "Found no serials"],
    ["only numbered other codes", ["IMEI1", "352099001761481"], "Found no serials"],
    ["only other codes", ["MAC", "0C8BFD11A201", "0C8BFD11A202"], "Found no serials"],
    ["a model that can't be stored", ["SN,Model", `${A},Q\0`], "In row 2, the model holds"],
    ["a quote that never closes", ["SN,Model", `${A},"Q4`, `${B},Q4`], "Quote Not Closed"],
  ])("for %s", async (_, lines, message) => {
    await expect(readList(csv(...lines))).rejects.toThrow(message);
  });

  it("for two likely columns, naming both", async () => {
    const file = csv("Outer code,Inner code", `ZT900044,${A}`, `ZT900045,${B}`);

    await expect(readList(file)).rejects.toThrow(/Outer code.*Inner code.*--column/s);
  });

  it("for a column that it doesn't have", async () => {
    await expect(readList(csv("SN", A), { column: "IMEI" })).rejects.toThrow(
      'heading or letter "IMEI"',
    );
  });

  it.each([
    `${A}-${C}`,
    `${A} – ${C}`,
    `${A}--${C}`,
    `${A}~${C}`,
    `${A} to ${C}`,
    `${A}至${C}`,
    `${A}-019`,
    "QM-100017-QM-100019",
    "00730516-00730540",
  ])("for the range %s", async range => {
    await expect(readList(csv("SN", range))).rejects.toThrow(
      /In row 2, .* is a range.*with a count/,
    );
  });

  it.each(["Serial from,Serial to", "From,To", "Starting SN,Ref"])(
    "for ranges under %j",
    async headings => {
      const file = csv(headings, `${A},${C}`);

      await expect(readList(file)).rejects.toThrow("Ranges can't be imported");
    },
  );

  it.each([
    "unreadable",
    "TBD-01",
    "No-serial",
    "0000000000",
    "QM4CXXXXXX",
    "------",
    "discovered",
  ])("for %j in place of a serial", async text => {
    await expect(readList(csv("SN", A, text, B))).rejects.toThrow(`In row 3, "${text}" is a`);
  });

  it("for a placeholder on top of a list with no heading", async () => {
    await expect(readList(csv("unknown", A, B))).rejects.toThrow('In row 1, "unknown"');
  });

  it.each([
    "asset_id",
    "AssetTag",
    "MACAddress",
    "Part no.",
    "Lot",
    "Item code",
    "Battery serial",
    "Carton SN",
    "箱号",
  ])("when its only codes are under %j", async heading => {
    await expect(readList(csv(`Name,${heading}`, `Q4,${A}`, `Q4,${B}`))).rejects.toThrow(
      "Found no serials",
    );
  });

  it("for a serial column with no serial in it, rather than take the codes beside it", async () => {
    const file = csv("Ref,Maker serial", "ZT900044,N/A", "ZT900045,N/A");

    await expect(readList(file)).rejects.toThrow(/row 2, "N\/A".*row 3, "N\/A"/s);
  });

  it.each([
    ["after the serial", ["SN,Note", `${A},"spare`, `${B},ok`, `ZT900044,12"`]],
    ["before the serial", ["Note,SN", `"spare,${A}`, `12",${B}`]],
    ["in rows that stop short", ["SN,Note", `${A},"spare`, B, ',12"']],
  ])("for a stray quote mark %s", async (_, lines) => {
    await expect(readList(csv(...lines), { column: "SN" })).rejects.toThrow(
      /In row 2, .*stray quote/,
    );
  });

  it("with every row at fault, however many", async () => {
    const file = csv("SN", ...manySerials(25, "QM4C "), A, A);

    const { message } = await readList(file).catch(error => error);

    expect(message.split("\n")).toHaveLength(26);
  });
});

describe("a file is refused", () => {
  it.each([
    ["empty", "list.csv", "", "It is empty"],
    ["in Excel's old format", "list.xls", A, "Save it as .xlsx or .csv"],
    ["not the workbook that its name promises", "list.xlsx", A, "Can't read"],
  ])("when it is %s", async (_, name, content, message) => {
    await expect(readList(fileWith(content, name))).rejects.toThrow(message);
  });

  it("when it is over 20 MB", async () => {
    const file = fileWith(Buffer.alloc(limits.supplierFileBytes + 1));

    await expect(readList(file)).rejects.toThrow("at most 20 MB");
  });

  it("when it has too many rows to read", async () => {
    await expect(readList(fileWith(manySerials(60_000).join("\n")))).rejects.toThrow(
      "over 50,000 rows",
    );
  });

  it.each([
    ["with", "SN1,SN2,SN3,SN4,SN5\n"],
    ["without", ""],
  ])("when it is a huge grid of serials, %s headings", async (_, headings) => {
    const rows = manySerials(40_001).map(serial => [..."ABCDE"].map(column => serial + column));

    await expect(readList(fileWith(headings + rows.join("\n")))).rejects.toThrow(
      "Over 200,000 cells could be serials. A list can hold at most 20,000 headsets.",
    );
  });

  it("when it lists over 20,000 serials", async () => {
    await expect(readList(csv(...manySerials(20_001)))).rejects.toThrow("at most 20,000 headsets");
  });
});
