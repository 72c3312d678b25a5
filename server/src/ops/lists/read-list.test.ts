import { describe, expect, it } from "vitest";
import { csv, fileWith, serialsIn } from "../testing/list-files";
import { readList } from "./read-list";

const [A, B, C] = ["QM4C100017", "QM4C100018", "QM4C100019"];

describe("a text list", () => {
  it.each([",", ";", "\t", "|"])("may be separated by %j", async separator => {
    const lines = ["Model,Serial", `Q4,${A}`, `Q5,${B}`].map(line => line.replace(",", separator));

    expect((await readList(csv(...lines))).headsets).toMatchObject([
      { serial: A, model: "Q4" },
      { serial: B, model: "Q5" },
    ]);
  });

  it("keeps commas that are not its separator", async () => {
    const { headsets } = await readList(csv("kg;Model;SN", `0,5;Q4, black;${A}`));

    expect(headsets).toMatchObject([{ serial: A, model: "Q4, black" }]);
  });

  it.each([
    ["Windows line ends and a byte-order mark", `\uFEFFSN\r\n${A}\r\n${B}\r\n`],
    ["mixed line ends", `SN\r${A}\r\n${B}\n`],
    ["lower case and spaces", ` s/n \n ${A.toLowerCase()} \n${B}\u00A0`],
    ["Excel's Unicode text", Buffer.from(`\uFEFFNo.\tSN\r\n1\t${A}\r\n2\t${B}\r\n`, "utf16le")],
    ["a heading in GBK", Buffer.from(`\xB1\xE0,\xBA\xC5\n${A},BOX-001\n${B},BOX-001`, "latin1")],
  ])("is read through %s", async (_, content) => {
    expect(await serialsIn(fileWith(content))).toEqual([A, B]);
  });

  it.each([
    [
      "GBK",
      `\xD0\xF2\xC1\xD0\xBA\xC5,\xD0\xCD\xBA\xC5\n${A},Q4 \xBA\xDA\n\xBA\xCF\xBC\xC6,1`,
      "Q4 黑",
    ],
    ["Windows-1252", `SN;Model\n${A};Q4 \x96 Gr\xFCn`, "Q4 – Grün"],
    ["Windows-1252, far down the file", `SN,Model,${"x".repeat(300_000)}\n${A},Gr\xFCn`, "Grün"],
  ])("keeps a model that is written in %s", async (_, bytes, model) => {
    const { headsets } = await readList(fileWith(Buffer.from(bytes, "latin1")));

    expect(headsets).toMatchObject([{ serial: A, model }]);
  });

  it("is read in big-endian UTF-16", async () => {
    const bytes = Buffer.from(`\uFEFFSN\n${A}`, "utf16le").swap16();

    expect(await serialsIn(fileWith(bytes))).toEqual([A]);
  });

  it("may end in any number of empty rows", async () => {
    expect(await serialsIn(fileWith(`SN,Model\n${A},Q4\n${",\n".repeat(60_000)}`))).toEqual([A]);
  });

  it("keeps leading zeros, however they were guarded", async () => {
    const file = csv("SN", "00730516", '="00730517"', "'00730518");

    expect(await serialsIn(file)).toEqual(["00730516", "00730517", "00730518"]);
  });
});

describe("the serials are found", () => {
  it.each([
    ["with no heading", [A, B, C]],
    ["with no heading and several to a line", [`${A},${B}`, C]],
    ["under a heading in another language", ["Seriennummer", A, B, C]],
    ["beside dates, with no heading", [`2026-03-01,${A}`, `2026-03-02,${B}`, `2026-03-03,${C}`]],
    ["between blank rows", ["", "SN", "", A, "", "", B, C, ""]],
    ["below titles", ["Serial number list", "PO-88-1204", "", "Serial", A, B, C]],
    ["above a total", ["SN", A, B, C, "Total: 3"]],
    ["above a bare count", ["SN", A, B, C, "3"]],
    ["around subtotals", ["SN,", A, B, "2,Subtotal", C, "1,Subtotal", "3,合计"]],
    ["above a footer", ["SN", A, B, C, "", "Packed by Wen", "Approved"]],
    ["under a heading that repeats", ["Serial", A, B, "Serial", C]],
    ["a carton to a row", ["Carton,SN 1,SN 2", `BOX-001,${A},${B}`, `BOX-002,${C},`]],
    ["beside other parts' serials", ["Battery SN,SN", `BT900001,${A}`, `BT900002,${B}`, `,${C}`]],
    ['when "Serial No." counts the lines', ["Serial No.,Barcode", `1,${A}`, `2,${B}`, `3,${C}`]],
    ["beside a remark about a total", ["SN,Remark", A, `${B},Total refit`, C]],
    ["on the lines of one cell", ["Item,Qty,Serial", `Q4,3,"${A}`, B, `${C}"`]],
    ["between commas in one cell", ["Item;Serials", `Q4;${A}, ${B},`, `Q5;${C}`]],
    ["between spaces, with no heading", [`${A} ${B}`, C]],
    ["beside as many commas as semicolons", ["SN;Weight, kg", `${A};0,5`, `${B};0,5`, `${C};0,5`]],
    ["between commas and spaces", ["Model, SN", `Q4, ${A}`, `Q4, ${B}`, `Q4, ${C}`]],
    ["below a Chinese title", ["装箱单", A, B, C]],
    ["beside inch marks", ["SN,Note", `${A},strap 12"`, `${B},ok`, `${C},strap 14"`]],
    ["beside a note of two lines", ["SN,Note", `${A},"Dented, a little`, 'but it works"', B, C]],
    ["below an address of two lines", ['"Acme Ltd', 'Shenzhen, 518000",', "SN,Note", A, B, C]],
    [
      "under the plainest of two headings",
      ["Lens serial,Old serial,Serial", `,ZT900044,${A}`, `,,${B}`, `,,${C}`],
    ],
    [
      "below a title about serials",
      ["Serial numbers shipped", "Carton,Barcode", `BOX-001,${A}`, `BOX-002,${B}`, `BOX-003,${C}`],
    ],
    ["above a footer about serials", ["Mfr serial", A, B, C, "", "All serials were checked"]],
    ["beside a remark about a serial", ["Mfr serial,Remark", A, `${B},Serial is faint`, C]],
  ])("%s", async (_, lines) => {
    expect(await serialsIn(csv(...lines))).toEqual([A, B, C]);
  });

  it.each([
    "asset.serial_number",
    "Manufacturer's serial (scan it)",
    "Lot/Serial Number",
    "Serial on the box",
    "HMD S/N",
    "Seriennummer",
    "头显序列号",
  ])("under the heading %j, beside other codes", async heading => {
    const file = csv(`Ref,${heading}`, `ZT900044,${A}`, `ZT900045,${B}`);

    expect(await serialsIn(file)).toEqual([A, B]);
  });

  it.each(["inner code", "b"])("in the column named %j", async column => {
    const file = csv("Outer code,Inner code", `ZT900044,${A}`, `ZT900045,${B}`);

    expect(await serialsIn(file, column)).toEqual([A, B]);
  });
});

it.each([
  ["share a lot before their hyphen", ["LOT0001-0005", "LOT0001-0006"]],
  ["end in a revision", ["QM4C100001-02", "QM4C100003-02"]],
  ["have one that reads as a range by chance", ["202401-202455", "202401-731902"]],
  ["have no digits", ["QMXCAAAB", "QMXCAAAC"]],
  ["are drawn at random, one without a digit", ["K7WQZPRT", "BNM4TRXA", "HGTRWQPL"]],
])("takes serials that %s", async (_, serials) => {
  expect(await serialsIn(csv("SN", ...serials))).toEqual(serials);
});

it("gives blocks that stand side by side their own models", async () => {
  const { headsets } = await readList(csv("SN,Model,SN,Model", `${A},Q4,${B},Q5`));

  expect(headsets.map(headset => headset.model)).toEqual(["Q4", "Q5"]);
});

it("says what it understood, and what it passed over", async () => {
  const file = csv("Packing list", "Model,SN", `Q4,${A}`, "Q4,", `Q4,${B}`, ",ZT900044", "Total,3");

  expect((await readList(file)).description).toEqual([
    `Read 3 serials from column B ("SN"): ${A} to ZT900044.`,
    'Model "Q4": 2.',
    "No model: 1.",
    "The serials differ in length: 2 of 10 characters, 1 of 8 characters.",
    'Passed over row 1: "Packing list".',
    'Passed over row 4: "Q4".',
    'Passed over row 7: "Total | 3".',
  ]);
});
