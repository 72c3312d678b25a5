import { SERVER_TIME_HEADER } from "@baton/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";

/** A reply in the server's own format. */
export function reply(status: number, body: object, time = new Date()) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { [SERVER_TIME_HEADER]: time.toISOString() },
  });
}

export function problem(status: number, more = {}) {
  return reply(status, { code: "problem", message: `The server said ${status}.`, ...more });
}

export function webPage(status = 200) {
  return new Response("<html>Sign in to Guest Wi-Fi</html>", { status });
}

/** Never answers, but gives up when the caller does. */
export function silence({ signal }) {
  return new Promise((_, reject) =>
    signal.addEventListener("abort", () => reject(new Error("fetch failed"))),
  );
}

/** The server does the work of the first such call, and its reply never arrives. */
export function loseFirstReply(phone, path) {
  phone.intercept = async (call, pass) => {
    const response = await pass();
    if (call === phone.callsTo(path)[0]) throw new Error("fetch failed");
    return response;
  };
}

const setItem = jest.mocked(AsyncStorage.setItem);
const workingSetItem = setItem.getMockImplementation();

export function fillDisk() {
  setItem.mockRejectedValue(new Error("database or disk is full"));
}

export function freeDisk() {
  setItem.mockImplementation(workingSetItem);
}

afterEach(freeDisk);
