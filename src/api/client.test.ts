import { z } from "zod";
import { reply } from "../../testing/faults";
import { createPhone } from "../../testing/phone";
import { createApi } from "./client";

afterEach(() => jest.useRealTimers());

it("learns no time from a reply that waited two hours in a pocket", async () => {
  jest.useFakeTimers();
  const onContact = jest.fn();
  const phone = createPhone();
  phone.intercept = () => {
    const early = reply(200, {});
    jest.setSystemTime(Date.now() + 2 * 3_600_000);
    return early;
  };

  await createApi(phone.device, onContact).get("/tasks", z.object({}));

  expect(onContact).not.toHaveBeenCalled();
});
