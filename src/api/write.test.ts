import { accept, clientIdOf, scriptedPhone } from "../../testing/work";
import { createApi } from "./client";
import { writeOnline } from "./write";

let phone;
let api;

beforeEach(() => {
  phone = scriptedPhone();
  api = createApi(phone.device, () => {});
});

async function write(path, body?) {
  await writeOnline(api, "POST", path, body);
  return clientIdOf(phone.writes().at(-1));
}

async function writeAndLoseReply(path, body?) {
  phone.answer = jest.fn(accept).mockRejectedValueOnce(new Error("fetch failed"));

  await expect(write(path, body)).rejects.toThrow();
  return clientIdOf(phone.writes().at(-1));
}

it("repeats a write whose reply was lost under the same clientId", async () => {
  const lost = await writeAndLoseReply("/flags/1/seen");

  expect(await write("/flags/1/seen")).toBe(lost);
});

it("gives a new clientId to the same write once it has succeeded", async () => {
  const first = await write("/flags/1/seen");

  expect(await write("/flags/1/seen")).not.toBe(first);
});

it("gives a new clientId to the same write after another, which may have undone it", async () => {
  const lost = await writeAndLoseReply("/notices/1", { title: "A" });
  await writeAndLoseReply("/notices/1", { title: "B" });

  expect(await write("/notices/1", { title: "A" })).not.toBe(lost);
});
