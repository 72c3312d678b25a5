import AsyncStorage from "@react-native-async-storage/async-storage";
import { problem } from "../../testing/faults";
import { A } from "../../testing/inputs";
import { account, handoff, restart, scriptedPhone, signInOn } from "../../testing/work";

const kim = account("Kim");
const statusOf = ({ session }) => session.state.getState().status;

let phone;
let app;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = scriptedPhone();
  app = await signInOn(phone, kim);
});

afterEach(() => jest.useRealTimers());

it("signs out on a 401, and the queue waits untouched", async () => {
  phone.answer = () => problem(401);

  await app.submit(handoff([A]));
  await jest.advanceTimersByTimeAsync(0);

  expect(statusOf(app)).toBe("signed_out");
  expect((await signInOn(phone, kim)).outbox.items()).toMatchObject([{ state: "queued" }]);
});

it("ignores a late 401 that was meant for the previous user", async () => {
  let answerLate;
  phone.answer = () => new Promise(resolve => (answerLate ??= resolve));
  await app.submit(handoff([A]));
  await jest.advanceTimersByTimeAsync(0);
  await app.session.signOut();
  await app.session.signIn(account("Bo"));

  answerLate(problem(401));
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.token).toBe("token-of-Bo");
});

it("leaves no cache behind at sign-out, even from a write that was still due", async () => {
  phone.files.set("fleet.json", "{}");
  await app.queryClient.fetchQuery({
    queryKey: ["tasks"],
    queryFn: () => 1,
    meta: { keepOffline: true },
  });

  await app.session.signOut();
  await jest.advanceTimersByTimeAsync(5_000);

  expect([await AsyncStorage.getAllKeys(), phone.files.size, phone.token]).toEqual([[], 0, null]);
});

it("asks the server to revoke the token at sign-out", async () => {
  await app.session.signOut();

  expect(phone.calls).toMatchObject([
    { path: "/auth/sign-out", headers: { authorization: "Bearer token-of-Kim" } },
  ]);
});

it("doesn't trust a token that outlived a reinstall", async () => {
  await AsyncStorage.clear();

  expect(statusOf(await restart(phone))).toBe("signed_out");
});

it("takes a locked keychain for 'try later', not for signed out", async () => {
  jest.spyOn(phone.device.keychain, "read").mockRejectedValueOnce(new Error("Locked"));
  const restarted = await restart(phone);
  expect(statusOf(restarted)).toBe("unreadable");

  await restarted.session.restore();

  expect(statusOf(restarted)).toBe("signed_in");
});

it("never takes an outbox that it failed to read for an empty one", async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error("I/O error"));

  expect(statusOf(await restart(phone))).toBe("unreadable");
});
