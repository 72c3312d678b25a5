import { parseRange } from "hucre";
import { describe, expect, it } from "vitest";
import { FARTHEST_CELL, listFollowedBy } from "../../../testing/raw-workbook";
import { fileWith, serialsIn, workbook, workbookOf } from "../testing/list-files";
import { readList } from "./read-list";

const [A, B, C] = ["QM4C100017", "QM4C100018", "QM4C100019"];

const sheetWith = (rows, more) => workbookOf({ name: "List", rows, ...more });
const hiddenRows = (...numbers) => new Map(numbers.map(number => [number - 1, { hidden: true }]));

describe("a workbook", () => {
  it("is read across its sheets, less those without a list", async () => {
    const file = workbook({
      Cover: [["Invoice"], ["INV-88-1204"]],
      One: [["序列号"], [A], [B]],
      Two: [["序列号"], [C]],
    });

    expect(await serialsIn(file)).toEqual([A, B, C]);
  });

  it("keeps the leading zeros of text cells", async () => {
    expect(await serialsIn(workbook({ List: [["SN"], ["00730516"]] }))).toEqual(["00730516"]);
  });

  it("gives every digit of a number, and warns that zeros may be gone", async () => {
    const list = await readList(await workbook({ List: [["SN"], [352099001761481]] }));

    expect(list.headsets).toMatchObject([{ serial: "352099001761481" }]);
    expect(list.description).toContainEqual(expect.stringContaining("leading zeros"));
  });
});

describe("a workbook is read as it shows", () => {
  it("without the rows that a filter hides", async () => {
    const file = sheetWith([["SN"], [A], [B], [C]], { rowDefs: hiddenRows(2, 4) });

    expect(await serialsIn(file)).toEqual([B]);
  });

  it("without its hidden columns", async () => {
    const file = sheetWith(
      [
        ["SN", "SN"],
        [A, B],
      ],
      { columns: [{ hidden: true }] },
    );

    expect(await serialsIn(file)).toEqual([B]);
  });

  it.each(["hidden", "veryHidden"])("without a sheet that is %s", async state => {
    const file = workbookOf(
      { name: "New", rows: [["SN"], [A]] },
      { name: "Old", rows: [["SN"], [B]], [state]: true },
    );

    expect(await serialsIn(file)).toEqual([A]);
  });

  it("saying what was hidden", async () => {
    const file = await workbookOf(
      {
        name: "New",
        rows: [
          ["Price", "SN"],
          [9, A],
          [9, B],
          [9, C],
        ],
        rowDefs: hiddenRows(3, 4),
        columns: [{ hidden: true }],
      },
      { name: "Old", rows: [], hidden: true },
    );

    expect((await readList(file)).description.slice(2)).toEqual([
      'Passed over 2 hidden rows of "New".',
      'Passed over the hidden column A of "New".',
      'Passed over the hidden sheet "Old".',
    ]);
  });

  it("with a merged model on each of its rows, even if the first is hidden", async () => {
    const rows = [["SN", "Model"], [A, "Q4"], [B], [C]];
    const file = await sheetWith(rows, { merges: [parseRange("B2:B3")], rowDefs: hiddenRows(2) });

    expect((await readList(file)).headsets).toMatchObject([
      { serial: B, model: "Q4" },
      { serial: C, model: null },
    ]);
  });

  it("with a merged serial counted once", async () => {
    const rows = [
      ["SN", "Holds"],
      [A, "Headset"],
      [null, "Strap"],
      [B, "Headset"],
    ];

    expect(await serialsIn(sheetWith(rows, { merges: [parseRange("A2:A3")] }))).toEqual([A, B]);
  });

  it("with a merged heading over each of its columns", async () => {
    const file = sheetWith([["Serial numbers"], [A, B, C]], { merges: [parseRange("A1:C1")] });

    expect(await serialsIn(file)).toEqual([A, B, C]);
  });

  it.each([
    ["00000000", "00730516"],
    ["0000-0000", "0073-0516"],
    ['"QM4C"000000', "QM4C730516"],
  ])("with a number in the format %s", async (numFmt, serial) => {
    const cells = new Map([["1,0", { value: 730516, style: { numFmt } }]]);

    expect(await serialsIn(sheetWith([["SN"], [730516]], { cells }))).toEqual([serial]);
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

  it("for digits stored as text, which their format doesn't pad", async () => {
    const cells = new Map([["2,0", { value: "730517", style: { numFmt: "00000000" } }]]);
    const file = await sheetWith([["SN"], ["00730516"], ["730517"]], { cells });

    await expect(readList(file)).rejects.toThrow("In row 3, the number 730517 seems to have lost");
  });

  it("for a second sheet that carries on without a heading", async () => {
    const file = await workbook({ One: [["SN"], [A]], Two: [[B]] });

    await expect(readList(file)).rejects.toThrow(`In row 1 of "Two", "${B}" is outside`);
  });

  it("for a cell in its farthest corner", async () => {
    const file = fileWith(await listFollowedBy([A], FARTHEST_CELL), "list.xlsx");

    await expect(readList(file)).rejects.toThrow("a cell far outside the list");
  });

  it("when it unpacks to more than can be read", async () => {
    const emptyRows = '<row s="1" customFormat="1"/>'.repeat(1_000_000);
    const file = fileWith(await listFollowedBy([A], emptyRows), "list.xlsx");

    await expect(readList(file)).rejects.toThrow("unpacks to over 25 MB");
  });
});
