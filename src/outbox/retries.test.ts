import { z } from "zod";
import { problem, reply, silence } from "../../testing/faults";
import { A } from "../../testing/inputs";
import { accept, handoff, scriptedPhone, signInOn } from "../../testing/work";
import { maySetAside } from "./item";

let phone;
let app;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = scriptedPhone();
  app = await signInOn(phone);
  await app.outbox.enqueue(handoff([A]));

  const scripted = phone.intercept;
  phone.intercept = call => (call.path === "/health" ? reply(200, {}) : scripted(call));
});

afterEach(() => jest.useRealTimers());

const item = () => app.outbox.items()[0];
const getAGoodReply = () => app.api.get("/health", z.object({}));

it("sends after any good reply, without waiting out its two minutes", async () => {
  phone.answer = () => problem(503);
  for (let attempt = 0; attempt < 8; attempt++) await app.flush();
  await jest.advanceTimersByTimeAsync(10_000);
  phone.answer = accept;

  await getAGoodReply();
  await jest.advanceTimersByTimeAsync(0);

  expect(item().state).toBe("sent");
});

it("sends a failing item once for a burst of good replies", async () => {
  phone.answer = () => problem(500);
  await app.flush();

  for (let replies = 0; replies < 6; replies++) {
    await getAGoodReply();
    await jest.advanceTimersByTimeAsync(500);
  }

  expect(phone.writes()).toHaveLength(2);
});

it("offers to set an item aside only after five timeouts", async () => {
  phone.answer = silence;
  const offered = [];

  for (let attempt = 1; attempt <= 5; attempt++) {
    void app.flush();
    await jest.advanceTimersByTimeAsync(15_000);
    offered.push(maySetAside(item()));
  }

  expect(offered).toEqual([false, false, false, false, true]);
});

it("doesn't offer that for want of signal", async () => {
  phone.hasSignal = false;

  for (let attempt = 0; attempt < 8; attempt++) await app.flush();

  expect(maySetAside(item())).toBe(false);
});

it("keeps the work, and says to update, when it can't read our server's reply", async () => {
  phone.answer = () => reply(200, { saved: true });

  await app.flush();

  expect(item()).toMatchObject({
    state: "queued",
    lastError: expect.stringContaining("Update Baton"),
  });
});
