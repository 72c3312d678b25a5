import { readApiUrl } from "./api-url";

jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "192.168.1.20:8081" } }));

function apiUrlIn(build: "development" | "release", apiUrl: string) {
  Object.assign(globalThis, { __DEV__: build === "development" });
  jest.requireMock("expo-constants").expoConfig.extra = { apiUrl };

  return readApiUrl();
}

it("defaults in development to the machine that serves the bundle", () => {
  expect(apiUrlIn("development", "")).toBe("http://192.168.1.20:4000");
});

it("accepts plain HTTP in development", () => {
  expect(apiUrlIn("development", "http://desk.test:5000")).toBe("http://desk.test:5000");
});

it("takes an HTTPS address in a release, with or without a last slash", () => {
  expect(apiUrlIn("release", "https://baton.test/api/")).toBe("https://baton.test/api");
});

it.each(["", "http://baton.test", "baton.test"])("refuses %j in a release", apiUrl => {
  expect(() => apiUrlIn("release", apiUrl)).toThrow("API_URL must start with https://");
});
