import { limits } from "@baton/domain";
import { describe, expect, it } from "vitest";
import { manySerials } from "../../../testing/inputs";
import { csv, fileWith, workbook } from "../testing/list-files";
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
    ["a word among the serials", ["SN", A, "missing", B], 'In row 3, "missing" is unlike'],
    ["a row that slipped sideways", ["SN,Note", A, `,${B}`, C], `In row 3, "${B}" is outside`],
    ["an empty serial column", ["SN,Board", ",ZT900044"], "Found no serials"],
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
    await expect(readList(csv("SN", A), "IMEI")).rejects.toThrow('heading or letter "IMEI"');
  });

  it("for a model that would be stored garbled", async () => {
    const file = fileWith(Buffer.from(`SN,Model\n${A},Q4 \xBA\xDA`, "latin1"));

    await expect(readList(file)).rejects.toThrow("CSV UTF-8");
  });

  it("with ten of its problems and a count of the rest", async () => {
    const file = csv("SN", ...manySerials(25, "QM4C "));

    await expect(readList(file)).rejects.toThrow(/In row 11, .*\nAnd 15 more problems\.$/);
  });
});

describe("a workbook is refused", () => {
  it("for a number too long to have kept its digits", async () => {
    const file = await workbook({ List: [["SN"], [3520990017614810]] });

    await expect(readList(file)).rejects.toThrow("In row 2, a spreadsheet rounded");
  });

  it("for a number that lost its leading zeros", async () => {
    const file = await workbook({ List: [["SN"], ["00730516"], [730517]] });

    await expect(readList(file)).rejects.toThrow("In row 3, the number 730517 seems to have lost");
  });

  it("for a second sheet that carries on without a heading", async () => {
    const file = await workbook({ One: [["SN"], [A]], Two: [[B]] });

    await expect(readList(file)).rejects.toThrow(`In row 1 of "Two", "${B}" is outside`);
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

  it("when it lists over 20,000 serials", async () => {
    await expect(readList(csv(...manySerials(20_001)))).rejects.toThrow("at most 20,000 headsets");
  });
});
