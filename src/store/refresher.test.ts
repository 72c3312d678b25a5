import { QueryObserver } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { startCompany } from "../../testing/company";
import { problem } from "../../testing/faults";
import { A } from "../../testing/inputs";
import { createPhone } from "../../testing/phone";
import { handoff, restart, signInOn } from "../../testing/work";

let company;
let phone;
let app;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A]);
  phone = createPhone(company.url);
  app = await signInOn(phone, company.keeper.signedIn);
  await app.refresh();
});

async function addSentItem() {
  const work = handoff([A]);
  await app.outbox.enqueue(work);
  await app.outbox.update(work.payload.clientId, { state: "sent" });
}

it("gets no body but the fleet's cursor when nothing has changed", async () => {
  const withBody = [];
  phone.intercept = async (call, pass) => {
    const response = await pass();
    if (response.status !== 304) withBody.push(call.path);
    return response;
  };

  await app.refresh();

  expect(withBody).toEqual([expect.stringMatching(/^\/fleet\?since=/)]);
});

it("stores a change without writing the whole fleet again", async () => {
  const write = jest.spyOn(phone.device.files, "write");
  await company.keeper.give([A], company.clinic);

  await app.refresh();

  const written = write.mock.calls.map(([name]) => name).filter(name => name.startsWith("fleet"));
  expect(written).toEqual([expect.stringMatching(/^fleet-changes/)]);
});

it("downloads the fleet again when a file of its copy is damaged", async () => {
  const name = [...phone.files.keys()].find(each => each.startsWith("fleet-changes"));
  phone.files.set(name, '{"cursor":');
  phone.calls = [];

  await (await restart(phone)).refresh();

  expect(phone.callsTo("/fleet")).toHaveLength(1);
});

it("drops a sent item once every copy includes it", async () => {
  await addSentItem();

  await app.refresh();

  expect(app.outbox.items()).toEqual([]);
});

it("doesn't take an answer that was asked for before an item was sent to include it", async () => {
  let answer;
  const askedEarly = new Promise(resolve => {
    phone.intercept = (_call, pass) =>
      new Promise(reply => resolve((answer = () => reply(pass()))));
  });
  void app.queryClient.fetchQuery(app.copies.tasks);
  await askedEarly;
  await addSentItem();

  phone.intercept = (call, pass) => (call.path === "/tasks" ? problem(503) : pass());
  await Promise.all([app.refresh(), answer()]);

  expect(app.outbox.items()[0].includedIn).not.toContain("tasks");
});

it("fetches a page again after a write, even if it was being fetched at the time", async () => {
  let answerLate;
  const queryFn = jest
    .fn(async () => "after")
    .mockReturnValueOnce(new Promise(resolve => (answerLate = resolve)));
  const page = new QueryObserver(app.queryClient, { queryKey: ["page"], queryFn });
  const leave = page.subscribe(() => {});

  await app.refreshAfter(Promise.resolve());
  answerLate("before");

  await waitFor(() => expect(page.getCurrentResult().data).toBe("after"), { timeout: 20_000 });
  leave();
});
