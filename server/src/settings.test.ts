import { expect, it } from "vitest";
import { readSettings } from "./settings";

const settings = {
  DATABASE_URL: "postgres://db.example.com/baton",
  SMTP_URL: "smtps://user:secret@mail.example.com",
  MAIL_FROM: "Baton <baton@example.com>",
  HOST: "0.0.0.0",
  PORT: "8443",
  TRUST_PROXY: "192.0.2.1, 198.51.100.0/24",
};

it("reads a complete set", () => {
  expect(readSettings(settings)).toEqual({ ...settings, PORT: 8443 });
});

it.each(Object.keys(settings))("names %s when it is missing", name => {
  expect(() => readSettings({ ...settings, [name]: "" })).toThrow(name);
});

it.each([
  ["DATABASE_URL", "mysql://db.example.com/baton"],
  ["SMTP_URL", "https://mail.example.com"],
  ["MAIL_FROM", "Baton"],
  ["PORT", "70000"],
  ["TRUST_PROXY", "true"],
  ["TLS_CERT_FILE", "no-such-file.pem"],
])("names %s when it is %s", (name, value) => {
  expect(() => readSettings({ ...settings, [name]: value })).toThrow(`${name} must`);
});

it("refuses files that hold no certificate", () => {
  const files = { TLS_CERT_FILE: import.meta.filename, TLS_KEY_FILE: import.meta.filename };

  expect(() => readSettings({ ...settings, ...files })).toThrow("must hold a PEM certificate");
});
