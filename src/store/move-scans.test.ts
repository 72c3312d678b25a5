import { A, B } from "../../testing/inputs";
import { openOutbox } from "../outbox/outbox";
import { openDrafts } from "./drafts";
import { moveScans } from "./move-scans";

const blank = { kind: "receipt", note: "", moreToCome: false };
const stranded = { ...blank, id: "r1", subjectId: "gone", title: "CN-1" };
const begun = { ...blank, id: "r2", subjectId: "new", title: "CN-2" };
const replacement = { id: "new", reference: "CN-2" };

const good = serial => ({ serial, condition: "good" });

let drafts;
let outbox;

beforeEach(async () => {
  drafts = await openDrafts("kim");
  outbox = await openOutbox("kim");
  await drafts.addRows(begun, [good(A)]);
});

it("joins the scans to a draft that was already begun on the other shipment", async () => {
  await drafts.addRows(stranded, [good(A), good(B)]);

  await moveScans({ drafts, outbox }, stranded, replacement);

  expect(await drafts.rowsOf(begun.id)).toEqual([good(A), good(B)]);
  expect(drafts.find(stranded.id)).toBeUndefined();
});

it("keeps the worse condition of a serial that is in both drafts", async () => {
  const damaged = { serial: A, condition: "damaged", damageReportId: "d1" };
  await drafts.addRows(stranded, [damaged]);

  await moveScans({ drafts, outbox }, stranded, replacement);

  expect(await drafts.rowsOf(begun.id)).toEqual([damaged]);
});

it("takes an unfinished report along with its row", async () => {
  await drafts.addRows(stranded, [good(B)]);
  await drafts.save({ kind: "report", id: "d1", serial: B, scanDraftId: stranded.id });

  await moveScans({ drafts, outbox }, stranded, replacement);

  expect(drafts.find("d1").scanDraftId).toBe(begun.id);
});

it("keeps a confirmed receipt apart from later scans", async () => {
  await outbox.enqueue({ kind: "receipt", draft: stranded, payload: { clientId: stranded.id } });
  await drafts.addRows(stranded, [good(B)]);

  const moved = await moveScans({ drafts, outbox }, stranded, replacement);

  expect(moved).toMatchObject({ id: stranded.id, subjectId: "new", title: "CN-2" });
  expect(await drafts.rowsOf(begun.id)).toEqual([good(A)]);
});
