import AsyncStorage from "@react-native-async-storage/async-storage";
import { fillDisk } from "../../testing/faults";
import { A, B, serials } from "../../testing/inputs";
import { handoff } from "../../testing/work";
import { openOutbox } from "./outbox";

it("opens again with the same work in the same order", async () => {
  const works = serials(12).map(serial => handoff([serial]));
  const outbox = await openOutbox("kim");
  for (const work of works) await outbox.enqueue(work);

  const reopened = await openOutbox("kim");

  expect(reopened.items().map(item => item.work)).toEqual(works);
});

it("makes one item of a double tap, and keeps the first payload", async () => {
  const work = handoff([A]);
  const outbox = await openOutbox("kim");

  await Promise.all([outbox.enqueue(work), outbox.enqueue({ ...work, serials: [B] })]);

  expect(outbox.items()).toMatchObject([{ work }]);
});

it("stores the largest receipt in values that Android can read back", async () => {
  const work = handoff(serials(20_000).map(serial => serial.padEnd(32, "X")));
  await (await openOutbox("kim")).enqueue(work);

  const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(Math.max(...values.map(([, text]) => text.length))).toBeLessThan(1_000_000);
  expect((await openOutbox("kim")).items()[0].work).toEqual(work);
});

it("rejects work that it could not store, rather than holding it in memory", async () => {
  const outbox = await openOutbox("kim");
  fillDisk();

  await expect(outbox.enqueue(handoff([A]))).rejects.toThrow("Not saved");
  expect(outbox.items()).toEqual([]);
});

it("leaves nothing on disk of an item that was removed", async () => {
  const work = handoff([A]);
  const outbox = await openOutbox("kim");
  await outbox.enqueue(work);

  await outbox.remove(work.payload.clientId);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("still opens after a failed write that iOS stored all the same", async () => {
  const outbox = await openOutbox("kim");
  const store = (key, text) => AsyncStorage.multiSet([[key, text]]);
  jest
    .mocked(AsyncStorage.setItem)
    .mockImplementationOnce(store)
    .mockImplementationOnce((key, text) =>
      store(key, text).then(() => Promise.reject(new Error("Full"))),
    );

  await expect(outbox.enqueue(handoff([A]))).rejects.toThrow("Not saved");

  expect((await openOutbox("kim")).items()).toEqual([]);
});
