import { accept, clientIdOf, scriptedPhone } from "../../testing/work";
import { createApi } from "./client";
import { writeOnline } from "./write";

it("repeats a write under the same clientId only until it has succeeded", async () => {
  const phone = scriptedPhone();
  phone.answer = jest.fn(accept).mockRejectedValueOnce(new Error("fetch failed"));
  const api = createApi(phone.device, () => {});
  const write = () => writeOnline(api, "POST", "/flags/1/seen");

  await expect(write()).rejects.toThrow();
  await write();
  await write();

  const [lost, retried, later] = phone.writes().map(clientIdOf);
  expect([retried === lost, later === lost]).toEqual([true, false]);
});
