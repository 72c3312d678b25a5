import { A, B, C, X } from "../../../testing/inputs";
import { receiptOf } from "../../../testing/receipts";
import { listRows } from "./listing";
import { tallyRows } from "./tally";

it("leaves as not scanned what neither these rows nor an earlier part hold", () => {
  const list = { expectedSerials: [A, B, C], receipts: [{ receivedByName: "Bo", serials: [A] }] };

  expect(receiptOf([A, B, X], { list }).tally).toMatchObject({ count: 3, notScanned: 1 });
});

it("ticks a plain serial off a list that carries the prefix S", () => {
  const { pages, rules, tally } = receiptOf([A], { list: { expectedSerials: [`S${A}`, `S${B}`] } });
  const wanted = { filter: "not_scanned", search: "", limit: 10 };

  expect(listRows(pages, rules, tally, wanted)).toEqual([`S${B}`]);
  expect(tally).toMatchObject({ notScanned: 1, unexpected: 0 });
});

it("assesses only the page that a scan changed", () => {
  const { rules } = receiptOf([]);
  const watched = { ...rules, assess: jest.fn(rules.assess) };
  const fullPage = [{ serial: A }, { serial: B }];
  tallyRows([fullPage], watched);
  watched.assess.mockClear();

  tallyRows([fullPage, [{ serial: C }]], watched);

  expect(new Set(watched.assess.mock.calls.flat())).toEqual(new Set([C]));
});
