import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  cutOffIn,
  failToRead,
  keyHolding,
  readNormally,
  waysToLoseAValue,
} from "../../testing/damage";
import { A, B, C, D, serials } from "../../testing/inputs";
import { clientIdOf, handoff, report, restart, scriptedPhone, signInOn } from "../../testing/work";

const first = handoff([A, B, C]);
const second = handoff([D]);

let phone;
let app;

beforeEach(async () => {
  phone = scriptedPhone();
  app = await signInOn(phone);
  await app.outbox.enqueue(first);
  await app.outbox.enqueue(second);
});

const partOf = work => keyHolding("outbox-part/", work.subjectId);
const headOf = work => keyHolding("outbox/", work.subjectId);
const damagedIn = ({ outbox }) => outbox.damaged.state.getState();

async function sentAfterRestart() {
  await (await restart(phone)).flush();
  return phone.writes().map(clientIdOf);
}

describe.each(waysToLoseAValue)("when a stored value is %s", (_how, lose) => {
  it("sends the items behind the one that it was part of", async () => {
    await lose(await partOf(first));

    expect(await sentAfterRestart()).toEqual([second.subjectId]);
  });

  it("still names the item that it was part of", async () => {
    await lose(await partOf(first));

    expect(damagedIn(await restart(phone))).toMatchObject([
      { title: first.title, kindLabel: "Handoff" },
    ]);
  });
});

it("shows the serials that come before the break, and no half of one", async () => {
  await cutOffIn(await partOf(first), C);

  expect(damagedIn(await restart(phone))).toMatchObject([{ serials: [A, B] }]);
});

it("shows every serial of a large item whose last part is cut off", async () => {
  const many = serials(6_000);
  const large = handoff(many);
  await app.outbox.enqueue(large);
  await cutOffIn(app.outbox.find(large.subjectId).partKeys.at(-1), "condition");

  expect(damagedIn(await restart(phone))[0].serials).toEqual(many);
});

it("sends an item in its place when only its progress is damaged", async () => {
  await cutOffIn(await headOf(second), "attempts");

  expect(await sentAfterRestart()).toEqual([first.subjectId, second.subjectId]);
});

it("keeps the photos of a report whose progress is damaged", async () => {
  const photoId = randomUUID();
  const work = report(A, [photoId]);
  await app.photos.add("file:///shot.jpg", () => app.outbox.enqueue(work));
  phone.photos.add(photoId);
  await cutOffIn(await headOf(work), "attempts");

  await (await restart(phone)).photos.sweep();

  expect(phone.photos).toContain(photoId);
});

it("sends an item that failed to open once, when it opens the next time", async () => {
  failToRead(await partOf(first));
  await (await restart(phone)).outbox.remove(second.subjectId);
  readNormally();

  expect(await sentAfterRestart()).toEqual([first.subjectId]);
});

it("says nothing of a damaged item that the server already has", async () => {
  await app.outbox.update(first.subjectId, { state: "sent" });
  await cutOffIn(await partOf(first), C);

  expect(damagedIn(await restart(phone))).toEqual([]);
});

it("leaves nothing on disk of a damaged item that was discarded", async () => {
  const keys = [await partOf(first), await headOf(first)];
  await cutOffIn(keys[0], C);

  await (await restart(phone)).outbox.remove(first.subjectId);

  expect(await AsyncStorage.multiGet(keys)).toEqual(keys.map(key => [key, null]));
});

it("doesn't say that all is sent while an item is damaged", async () => {
  await app.outbox.update(second.subjectId, { attempts: 1 });
  await cutOffIn(await partOf(first), C);

  await sentAfterRestart();

  expect(phone.notifications).toEqual([]);
});

it("sends everything though the stored clock is damaged", async () => {
  await AsyncStorage.setItem("clock", '{"format":1,"value":{"lastRe');

  expect(await sentAfterRestart()).toHaveLength(2);
});

it("asks for a new sign-in when the stored user is damaged", async () => {
  await cutOffIn("user", "displayName");

  expect((await restart(phone)).session.state.getState().status).toBe("signed_out");
});
