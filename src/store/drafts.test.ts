import AsyncStorage from "@react-native-async-storage/async-storage";
import { fillDisk } from "../../testing/faults";
import { A, B, X, serials } from "../../testing/inputs";
import { openDrafts } from "./drafts";

const draft = {
  kind: "receipt",
  id: "r1",
  subjectId: "s1",
  title: "CN-1",
  note: "",
  moreToCome: false,
};
const rows = list => list.map(serial => ({ serial, condition: "good" }));

let drafts;

beforeEach(async () => {
  drafts = await openDrafts("kim");
});

it("opens again with every row in its order", async () => {
  await drafts.addRows(draft, rows(serials(1_250)));

  const reopened = await openDrafts("kim");

  expect(reopened.pagesOf(draft.id).flat()).toEqual(rows(serials(1_250)));
});

it("writes only the last page for a scan", async () => {
  await drafts.addRows(draft, rows(serials(201)));
  jest.mocked(AsyncStorage.setItem).mockClear();

  await drafts.addRows(draft, rows([X]));

  const written = jest.mocked(AsyncStorage.setItem).mock.calls.map(([, text]) => JSON.parse(text));
  expect(written.map(each => each.value)).toEqual([rows([serials(201).at(-1), X])]);
});

it("leaves every other row on its page when one is removed", async () => {
  await drafts.addRows(draft, rows(serials(150)));

  await drafts.removeRows(draft.id, [A]);

  expect(drafts.pagesOf(draft.id).map(page => page.length)).toEqual([99, 50]);
});

it("adds a serial once when two reads of it race", async () => {
  const added = await Promise.all([
    drafts.addRows(draft, rows([A])),
    drafts.addRows(draft, rows([A])),
  ]);

  expect(added).toEqual([rows([A]), []]);
});

it("takes a removed serial again", async () => {
  await drafts.addRows(draft, rows([A]));
  await drafts.removeRows(draft.id, [A]);

  expect(await drafts.addRows(draft, rows([A]))).toEqual(rows([A]));
});

it("shows no row that it could not write", async () => {
  await drafts.addRows(draft, rows([A]));
  fillDisk();

  await expect(drafts.addRows(draft, rows([B]))).rejects.toThrow("Not saved");
  expect(drafts.pagesOf(draft.id).flat()).toEqual(rows([A]));
});

it("keeps both of two changes made from the same old copy", async () => {
  await Promise.all([
    drafts.save(draft, { note: "Wet carton" }),
    drafts.save(draft, { moreToCome: true }),
  ]);

  expect(drafts.find(draft.id)).toMatchObject({ note: "Wet carton", moreToCome: true });
});

it("refuses to open what a newer release wrote, rather than misread it", async () => {
  await AsyncStorage.setItem("draft/kim/r1", JSON.stringify({ format: 999, value: {} }));

  await expect(openDrafts("kim")).rejects.toThrow("Update the app");
});
