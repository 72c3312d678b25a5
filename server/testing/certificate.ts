import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

export type Certificate = {
  certFile: string;
  keyFile: string;
  cert: Buffer;
  key: Buffer;
  remove(): Promise<void>;
};

/** A self-signed certificate for 127.0.0.1, good for a day. */
export async function makeCertificate(): Promise<Certificate> {
  const folder = await mkdtemp(join(tmpdir(), "baton-tls-"));
  const certFile = join(folder, "cert.pem");
  const keyFile = join(folder, "key.pem");

  const request =
    "req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=baton -addext subjectAltName=IP:127.0.0.1";
  await promisify(execFile)("openssl", [
    ...request.split(" "),
    "-out",
    certFile,
    "-keyout",
    keyFile,
  ]);

  return {
    certFile,
    keyFile,
    cert: await readFile(certFile),
    key: await readFile(keyFile),
    remove: () => rm(folder, { recursive: true }),
  };
}
