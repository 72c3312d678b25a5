import { randomUUID } from "node:crypto";
import { problem } from "../../testing/faults";
import { A } from "../../testing/inputs";
import { accept, account, handoff, report, scriptedPhone, signInOn } from "../../testing/work";

const photoIds = [randomUUID(), randomUUID()];

let phone;
let app;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = scriptedPhone();
  app = await signInOn(phone);
  await app.outbox.enqueue(report(A, photoIds));
  await app.photos.sweep();
  photoIds.forEach(id => phone.photos.add(id));
});

afterEach(() => jest.useRealTimers());

it("uploads a report's photos first, and names their urls in it", async () => {
  await app.flush();

  expect(phone.writes().map(call => call.path)).toEqual(["/media", "/media", "/damage-reports"]);
  expect(JSON.parse(phone.writes()[2].body).photoUrls).toEqual(photoIds.map(id => `/media/${id}`));
});

it("deletes the photos once their report is sent", async () => {
  await app.flush();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.photos.size).toBe(0);
});

it("keeps the photos of a report that was refused", async () => {
  phone.answer = call => (call.path === "/media" ? accept(call) : problem(422));

  await app.flush();
  await app.photos.sweep();

  expect([...phone.photos]).toEqual(photoIds);
});

it("keeps the photos that a signed-out colleague has yet to send", async () => {
  await app.session.signOut();

  const next = await signInOn(phone, account("Bo"));
  await next.photos.sweep();

  expect([...phone.photos]).toEqual(photoIds);
});

it("asks for a retake of a photo whose file is gone, and holds nothing else back", async () => {
  phone.photos.delete(photoIds[1]);
  await app.outbox.enqueue(handoff([A]));

  await app.flush();

  expect(app.outbox.items()).toMatchObject([
    { state: "refused", refusal: { code: "photo_missing" } },
    { state: "sent" },
  ]);
});
