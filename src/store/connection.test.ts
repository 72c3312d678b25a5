import { createConnection } from "./connection";

const SERVER_TIME = "2027-03-01T12:00:00.000Z";

let connection;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-03-01T09:00:00Z") });
  connection = createConnection();
  connection.noteContact(SERVER_TIME);
});

afterEach(() => jest.useRealTimers());

it("stamps the server's time on a phone that is three hours slow", () => {
  jest.advanceTimersByTime(10 * 60_000);

  expect(connection.now()).toBe("2027-03-01T12:10:00.000Z");
});

it("stamps nothing earlier than the last reply when the clock is turned back", () => {
  jest.setSystemTime(new Date("2020-01-01"));

  expect(connection.now()).toBe(SERVER_TIME);
});

it("remembers the offset through a restart", async () => {
  const restarted = createConnection();

  await restarted.restore();

  expect(restarted.now()).toBe(SERVER_TIME);
});
