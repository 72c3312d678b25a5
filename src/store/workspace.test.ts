import { problem } from "../../testing/faults";
import { A } from "../../testing/inputs";
import { handoff, report, restart, scriptedPhone, signInOn } from "../../testing/work";

let phone;
let app;

beforeEach(async () => {
  phone = scriptedPhone();
  app = await signInOn(phone);
});

async function reportOnAScannedRow() {
  const { draft } = handoff([A]);
  await app.drafts.addRows(draft, [{ serial: A, condition: "good" }]);

  const work = report(A, [], draft.id);
  await app.drafts.save(work.draft);
  return { work, rowsIn: ({ drafts }) => drafts.pagesOf(draft.id).flat() };
}

it("closes the draft of work that was queued just before the app was killed", async () => {
  const work = handoff([A]);
  await app.drafts.save(work.draft);
  await app.outbox.enqueue(work);

  const { drafts } = await restart(phone);

  expect(drafts.find(work.draft.id)).toBeUndefined();
});

it("marks the row damaged if the app was killed just after its report was queued", async () => {
  const { work, rowsIn } = await reportOnAScannedRow();
  await app.outbox.enqueue(work);

  expect(rowsIn(await restart(phone))).toMatchObject([
    { condition: "damaged", damageReportId: work.subjectId },
  ]);
});

it("keeps a draft that was reopened from refused work through a restart", async () => {
  const work = handoff([A]);
  phone.answer = () => problem(422);
  await app.submit(work);
  await app.flush();
  await app.drafts.restore(work.draft, work.payload.items);

  const { drafts } = await restart(phone);

  expect(drafts.pagesOf(work.draft.id).flat()).toEqual(work.payload.items);
});

it("takes a refused report off its row when it is discarded", async () => {
  const { work, rowsIn } = await reportOnAScannedRow();
  phone.answer = () => problem(422);
  await app.submit(work);
  await app.flush();

  await app.discard(work.subjectId);

  expect(rowsIn(app)).toEqual([{ serial: A, condition: "good" }]);
});

it("never discards work that may be on its way", async () => {
  const work = handoff([A]);
  await app.outbox.enqueue(work);
  phone.hasSignal = false;

  await app.discard(work.subjectId);

  expect(app.outbox.items()).toHaveLength(1);
});
