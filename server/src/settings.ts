import { readFileSync } from "node:fs";
import { createSecureContext } from "node:tls";
import { z } from "zod";

const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isAddressList(text: string): boolean {
  return text.split(",").every(part => address.safeParse(part.trim()).success);
}

const databaseSchema = z.object({
  DATABASE_URL: z.string("must be set").regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
});

const serverSchema = databaseSchema.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: "must be an smtps:// or smtp:// address",
  }),
  MAIL_FROM: z.string("must be set").regex(/\S@\S/, "must hold an e-mail address"),
  HOST: z.union([z.ipv6(), z.hostname("must be the address to listen on")], "must be set"),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65_535),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .refine(isAddressList, "must be the proxy's IP address or range")
    .optional(),
  REQUESTS_PER_MINUTE: z.coerce.number("must be a whole number above 0").int().min(1).optional(),
});

type Environment = Record<string, string | undefined>;
type Tls = { cert: Buffer; key: Buffer };
type ServerSettings = z.infer<typeof serverSchema>;

function read<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;

  throw new Error(
    result.error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join("\n"),
  );
}

function readPem(settings: ServerSettings, name: "TLS_CERT_FILE" | "TLS_KEY_FILE"): Buffer {
  try {
    return readFileSync(settings[name] ?? "");
  } catch (cause) {
    throw new Error(`${name} must name a file that the server can read.`, { cause });
  }
}

function readTls(settings: ServerSettings): Tls {
  const tls = { cert: readPem(settings, "TLS_CERT_FILE"), key: readPem(settings, "TLS_KEY_FILE") };

  try {
    createSecureContext(tls);
  } catch (cause) {
    throw new Error("TLS_CERT_FILE and TLS_KEY_FILE must hold a PEM certificate and its key.", {
      cause,
    });
  }

  return tls;
}

export function readDatabaseUrl(environment: Environment): string {
  return read(databaseSchema, environment).DATABASE_URL;
}

export function readSettings(environment: Environment): ServerSettings & { tls?: Tls } {
  const settings = read(serverSchema, environment);

  if (settings.TLS_CERT_FILE ?? settings.TLS_KEY_FILE)
    return { ...settings, tls: readTls(settings) };
  if (settings.TRUST_PROXY) return settings;

  throw new Error("Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY when a proxy ends TLS.");
}
