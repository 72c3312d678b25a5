import Constants from "expo-constants";

const DEVELOPMENT_PORT = 4000;

export function readApiUrl(): string {
  const setting: unknown = Constants.expoConfig?.extra?.apiUrl;
  const url = typeof setting === "string" ? setting.replace(/\/+$/, "") : "";

  if (__DEV__) return url || urlOfBundleHost();
  if (url.startsWith("https://")) return url;

  throw new Error("API_URL must start with https:// in a release build.");
}

function urlOfBundleHost(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);

  return `http://${hostname}:${DEVELOPMENT_PORT}`;
}
