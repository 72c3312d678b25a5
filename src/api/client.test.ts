import { z } from "zod";
import { reply, silence, webPage } from "../../testing/faults";
import { createPhone } from "../../testing/phone";
import { createApi } from "./client";

const savedSchema = z.object({ id: z.string() });

const BYTES_PER_SECOND_AT_50_KBIT = 6_250;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Makes the call, lets ten minutes pass, and gives its result or its failure's message. */
async function outcomeOf(makeCall, answer) {
  const phone = Object.assign(createPhone(), { intercept: answer });
  const outcome = makeCall(createApi(phone.device, () => {})).catch(failure => failure.message);

  await jest.advanceTimersByTimeAsync(600_000);
  return outcome;
}

const getTasks = api => api.get("/tasks", savedSchema);
const getCopy = api => api.getIfChanged("/fleet", savedSchema).then(copy => copy.value);

/** Gives the value once this many bytes have crossed a slow link, unless the call gives up first. */
function slowly(call, bytes, value) {
  const ms = (bytes / BYTES_PER_SECOND_AT_50_KBIT) * 1_000;
  return Promise.race([silence(call), new Promise(resolve => setTimeout(resolve, ms, value))]);
}

/** Our server's headers arrive at once, and the body is whatever `text` gives. */
function replyWithBody(text) {
  return Object.assign(reply(200, {}), { text });
}

it("learns no time from a reply that waited two hours in the background", async () => {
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

describe("at 50 kbit/s", () => {
  it("sends the outbox's largest receipt", async () => {
    const send = api => api.sendQueued("/receipt", { rows: "x".repeat(2_000_000) }, savedSchema);
    const answer = call => slowly(call, call.body.length, reply(200, { id: "r1" }));

    expect(await outcomeOf(send, answer)).toEqual({ id: "r1" });
  });

  it("uploads a photo of 400 kB", async () => {
    const file = new Blob([new Uint8Array(400_000)]);
    const upload = api => api.upload("/media", { clientId: "p1", file }, savedSchema);
    const answer = call => slowly(call, file.size, reply(200, { id: "p1" }));

    expect(await outcomeOf(upload, answer)).toEqual({ id: "p1" });
  });

  it("downloads a copy of 1 MB", async () => {
    const answer = call => replyWithBody(() => slowly(call, 1_000_000, '{"id":"f1"}'));

    expect(await outcomeOf(getCopy, answer)).toEqual({ id: "f1" });
  });

  it("gives up in mid-body on a call that someone waits for, and says that it took too long", async () => {
    const sixteenSeconds = 16 * BYTES_PER_SECOND_AT_50_KBIT;
    const answer = call => replyWithBody(() => slowly(call, sixteenSeconds, '{"id":"t1"}'));

    expect(await outcomeOf(getTasks, answer)).toBe("The server took too long to answer.");
  });
});

it("gives up on a copy whose body stops coming", async () => {
  const answer = call => replyWithBody(() => silence(call));

  expect(await outcomeOf(getCopy, answer)).toBe("The server took too long to answer.");
});

it.each([
  [
    "a connection lost in mid-body",
    () => replyWithBody(() => Promise.reject(new Error("reset"))),
    "Can't reach the server",
  ],
  ["half of our server's reply", () => replyWithBody(async () => '{"id":"t'), "was cut off"],
  ["a success of ours in another form", () => reply(200, { key: "t1" }), "Update Baton"],
  ["a refusal of ours in another form", () => reply(422, { errors: [] }), "Update Baton"],
  ["a web page", () => webPage(200), "This Wi-Fi may need a login"],
  ["another server's JSON", () => new Response("{}"), "This Wi-Fi may need a login"],
  ["a proxy's 502", () => webPage(502), "not available just now"],
])("says what happened after %s", async (_name, answer, words) => {
  expect(await outcomeOf(getTasks, answer)).toContain(words);
});
