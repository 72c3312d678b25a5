import AsyncStorage from "@react-native-async-storage/async-storage";
import { cutOffIn, failToRead, readNormally, waysToLoseAValue } from "../../testing/damage";
import { serials, X } from "../../testing/inputs";
import { openDrafts } from "./drafts";

const draft = {
  kind: "receipt",
  id: "r1",
  subjectId: "s1",
  title: "CN-1",
  note: "",
  moreToCome: false,
};
const scanned = serials(250);

const rows = list => list.map(serial => ({ serial, condition: "good" }));
const page = number => `draft-page/kim/r1/${number}`;
const serialsIn = drafts =>
  drafts
    .pagesOf(draft.id)
    .flat()
    .map(row => row.serial);

beforeEach(async () => {
  await (await openDrafts("kim")).addRows(draft, rows(scanned));
});

it("says nothing of a draft that is whole", async () => {
  expect((await openDrafts("kim")).hasLostRows(draft.id)).toBe(false);
});

describe.each(waysToLoseAValue)("when a page is %s", (_how, lose) => {
  it("opens with the pages before and after it", async () => {
    await lose(page(1));

    expect(serialsIn(await openDrafts("kim"))).toEqual([
      ...scanned.slice(0, 100),
      ...scanned.slice(200),
    ]);
  });

  it("says that rows were lost, even if it was the last page", async () => {
    await lose(page(2));

    expect((await openDrafts("kim")).hasLostRows(draft.id)).toBe(true);
  });
});

it("keeps the rows that come before a break, and no half of one", async () => {
  await cutOffIn(page(2), scanned[230]);

  expect(serialsIn(await openDrafts("kim"))).toEqual(scanned.slice(0, 230));
});

it("takes a lost headset's scan again", async () => {
  await AsyncStorage.removeItem(page(2));

  await (await openDrafts("kim")).addRows(draft, rows([scanned[200]]));

  expect(serialsIn(await openDrafts("kim"))).toEqual(scanned.slice(0, 201));
});

it("still says that rows were lost after the broken page was written anew", async () => {
  await cutOffIn(page(2), scanned[230]);

  await (await openDrafts("kim")).removeRows(draft.id, [scanned[210]]);

  expect((await openDrafts("kim")).hasLostRows(draft.id)).toBe(true);
});

it("has each row once when a page that failed to open comes back", async () => {
  failToRead(page(2));
  await (await openDrafts("kim")).addRows(draft, rows([scanned[200], X]));
  readNormally();

  expect(serialsIn(await openDrafts("kim"))).toEqual([...scanned, X]);
});

it("shows the scans of a draft whose own value is damaged", async () => {
  await cutOffIn("draft/kim/r1", "moreToCome");

  const { damaged } = await openDrafts("kim");

  expect(damaged.state.getState()).toMatchObject([{ title: "CN-1", serials: scanned }]);
});

it("opens the other drafts beside a damaged one", async () => {
  const other = { ...draft, id: "r2" };
  await (await openDrafts("kim")).save(other);
  await cutOffIn("draft/kim/r1", "moreToCome");

  expect((await openDrafts("kim")).state.getState().drafts).toEqual([other]);
});
