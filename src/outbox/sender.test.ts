import { fillDisk, problem, reply, silence, webPage } from "../../testing/faults";
import { A, B, C } from "../../testing/inputs";
import { startServices } from "../../testing/process";
import { accept, clientIdOf, handoff, scriptedPhone, signInOn } from "../../testing/work";
import { maySetAside } from "./item";

let phone;
let app;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = scriptedPhone();
  app = await signInOn(phone);
});

afterEach(() => jest.useRealTimers());

const states = () => app.outbox.items().map(item => item.state);

async function send(...works) {
  for (const work of works) await app.outbox.enqueue(work);
  await app.flush();
}

it.each([
  ["a 408", () => problem(408)],
  ["a 429", () => problem(429)],
  ["a 500", () => problem(500)],
  ["a proxy's 502", () => webPage(502)],
  ["a Wi-Fi login page that answers 200", () => webPage(200)],
  ["a Wi-Fi login page that answers 401", () => webPage(401)],
  ["a firewall's 403", () => webPage(403)],
  ["a 200 whose JSON isn't ours", () => reply(200, { ok: true })],
  ["a lost connection", () => Promise.reject(new Error("fetch failed"))],
])("keeps an item queued after %s", async (_name, answer) => {
  phone.answer = answer;

  await send(handoff([A]));

  expect(app.outbox.items()).toMatchObject([
    { state: "queued", attempts: 1, lastError: expect.any(String) },
  ]);
});

it.each([
  ["a 422", () => problem(422)],
  ["a 403", () => problem(403)],
  ["a proxy's 413", () => webPage(413)],
])("takes %s as a refusal", async (_name, answer) => {
  phone.answer = answer;

  await send(handoff([A]));

  expect(states()).toEqual(["refused"]);
});

it("gives up on a silent server after 15 seconds", async () => {
  phone.answer = silence;
  await app.submit(handoff([A]));

  await jest.advanceTimersByTimeAsync(15_000);

  expect(app.outbox.items()).toMatchObject([{ lastError: "The server took too long to answer." }]);
});

it("tries again by itself through twelve 503s", async () => {
  phone.answer = call => (phone.writes().length <= 12 ? problem(503) : accept(call));
  await send(handoff([A]));

  await jest.advanceTimersByTimeAsync(60 * 60_000);

  expect(states()).toEqual(["sent"]);
  expect(phone.writes()).toHaveLength(13);
});

it("waits longer after each failure", async () => {
  phone.answer = () => problem(503);
  await send(handoff([A]));

  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000);

  expect(phone.writes()).toHaveLength(4);
});

it("lets nothing overtake an item that has to wait", async () => {
  const first = handoff([A]);
  phone.answer = () => problem(503);

  await send(first, handoff([B]));

  expect(phone.writes().map(clientIdOf)).toEqual([first.subjectId]);
});

it("holds back what shares a serial with a refused item, even through another item", async () => {
  phone.answer = call => (phone.writes().length === 1 ? problem(422) : accept(call));

  await send(handoff([A]), handoff([A, B]), handoff([B]), handoff([C]));

  expect(states()).toEqual(["refused", "queued", "queued", "sent"]);
});

it("sends mended work in the place of the refused item", async () => {
  const [first, second] = [handoff([A, B]), handoff([A])];
  phone.answer = call => (phone.writes().length === 1 ? problem(422) : accept(call));
  await send(first, second);

  await send({ ...first, serials: [A] });

  expect(phone.writes().map(clientIdOf)).toEqual(
    [first, first, second].map(work => work.subjectId),
  );
});

it("offers to set an item aside only after five 500s", async () => {
  phone.answer = () => problem(500);
  await send(handoff([A]));
  const offered = [];

  for (let attempt = 2; attempt <= 5; attempt++) {
    await app.flush();
    offered.push(maySetAside(app.outbox.items()[0]));
  }

  expect(offered).toEqual([false, false, false, true]);
});

it("goes on sending when the disk is full", async () => {
  await app.outbox.enqueue(handoff([A]));
  await app.outbox.enqueue(handoff([B]));
  fillDisk();

  await app.flush();

  expect(states()).toEqual(["sent", "sent"]);
});

it("sends from the background task, with no screen and no earlier start", async () => {
  await app.outbox.enqueue(handoff([A]));

  await startServices(phone).flushInBackground();

  expect(phone.writes()).toMatchObject([{ path: "/handoffs" }]);
});

it("notifies once when everything that had to wait has gone", async () => {
  phone.hasSignal = false;
  await send(handoff([A]), handoff([B]));
  phone.hasSignal = true;

  await app.flush();
  await app.flush();

  expect(phone.notifications).toEqual(["All sent"]);
});

it("doesn't notify of work that went at once", async () => {
  await send(handoff([A]));

  expect(phone.notifications).toEqual([]);
});
