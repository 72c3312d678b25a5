import { once } from "node:events";
import { request } from "node:https";
import { json } from "node:stream/consumers";
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, onTestFinished } from "vitest";
import { accounts } from "../../dev/server/demo/cast";
import { behindProxy, startBuiltServer } from "../testing/built-server";
import type { Reply } from "../testing/caller";
import { type Certificate, makeCertificate } from "../testing/certificate";
import { A, confirmation, itemsOf } from "../testing/inputs";
import { type SmtpInbox, startSmtpInbox } from "../testing/smtp-inbox";
import { createThrowawayDatabase, type ThrowawayDatabase } from "../testing/throwaway-database";
import { startSession } from "./auth/sessions";
import { requireAccount } from "./auth/sign-in";
import { withConnection } from "./db/connection";
import { createPostgresStore } from "./db/store";

const email = "kim@example.com";
const demoEmail = accounts.manager.email;
const shipmentId = "7b0e6a1c-3d52-4f6b-9a44-2c8d1e5f7a90";

let certificate: Certificate;
let database: ThrowawayDatabase;
let inbox: SmtpInbox;

beforeAll(async () => {
  [certificate, database] = await Promise.all([makeCertificate(), createThrowawayDatabase()]);

  await withConnection(database.url, client =>
    client.query(`
      insert into sites (name, kind, city, lat, lng) values ('Depot', 'warehouse', 'Delft', 52, 4.3);
      insert into staff_users (email, display_name, role, site_id)
        select '${email}', 'Kim', 'keeper', id from sites;
      insert into staff_users (email, display_name, role) values ('${demoEmail}', 'Helen', 'manager');
      insert into inbound_shipments (id, reference, site_id, expected_count)
        select '${shipmentId}', 'CN-1', id, 1 from sites`),
  );
});
afterAll(() => Promise.all([database.drop(), certificate.remove()]));

beforeEach(async () => {
  inbox = await startSmtpInbox(certificate);
});
afterEach(() => inbox.stop());

async function start(changes = {}) {
  const server = await startBuiltServer({
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    TLS_CERT_FILE: certificate.certFile,
    TLS_KEY_FILE: certificate.keyFile,
    NODE_EXTRA_CA_CERTS: certificate.certFile,
    ...changes,
  });
  onTestFinished(async () => void (await server.stop()));

  return server;
}

function post(url: string, body: object, token = "") {
  const headers = { "content-type": "application/json", authorization: `Bearer ${token}` };

  return new Promise<Reply>((resolve, reject) => {
    request(url, { method: "POST", headers, ca: certificate.cert }, response => {
      resolve(
        json(response).then(reply => ({ status: response.statusCode, body: reply }) as Reply),
      );
    })
      .on("error", reject)
      .end(JSON.stringify(body));
  });
}

async function tokenFor(address: string) {
  const store = createPostgresStore(database.url);
  onTestFinished(() => store.close());

  return store.transaction(async tx => startSession(tx, (await requireAccount(tx, address)).id));
}

it("goes from sign-in to a confirmed shipment over HTTPS, mailing the code over TLS", async () => {
  const { url } = await start();

  await post(`${url}/auth/code`, { email });
  const { body } = await post(`${url}/auth/verify`, { email, code: inbox.lastCode() });
  const receipt = { ...confirmation(), items: itemsOf([A]) };
  const reply = await post(`${url}/shipments/${shipmentId}/confirm`, receipt, body.token);

  expect(inbox.deliveries).toMatchObject([{ to: [email], overTls: true }]);
  expect(reply.body).toEqual({ id: shipmentId, status: "received" });
});

it("mails codes again, without a restart, once the mail server is back", async () => {
  const { url } = await start();

  await inbox.stop();
  expect((await post(`${url}/auth/code`, { email })).status).toBe(502);

  inbox = await startSmtpInbox(certificate, inbox.port);
  expect((await post(`${url}/auth/code`, { email })).status).toBe(200);
});

it("sends no code to a mail server that doesn't offer STARTTLS", async () => {
  await inbox.stop();
  inbox = await startSmtpInbox({ ...certificate, disabledCommands: ["STARTTLS"] });
  const { url } = await start();

  expect((await post(`${url}/auth/code`, { email })).status).toBe(502);
  expect(inbox.deliveries).toEqual([]);
});

it("finishes the request in progress and exits cleanly when told to stop", async () => {
  const server = await start();

  const [reply, exitCode] = await withConnection(database.url, async blocker => {
    await blocker.query("begin; lock one_time_codes");
    const inProgress = post(`${server.url}/auth/code`, { email });
    const waiting = () =>
      blocker.query(
        "select from pg_locks where relation = 'one_time_codes'::regclass and pg_backend_pid() = any(pg_blocking_pids(pid))",
      );
    await expect.poll(waiting, { timeout: 20_000 }).toMatchObject({ rowCount: 1 });

    return Promise.all([inProgress, server.stop(), blocker.query("commit")]);
  });

  expect([reply.status, exitCode]).toEqual([200, 0]);
});

it("exits when told to stop, though an upload has stalled", async () => {
  const server = await start();
  const upload = request(`${server.url}/media`, {
    method: "POST",
    ca: certificate.cert,
    headers: {
      authorization: `Bearer ${await tokenFor(email)}`,
      "content-type": "multipart/form-data; boundary=part",
      expect: "100-continue",
    },
  });
  await once(upload, "continue");
  upload.on("error", () => undefined).write("--part\r\n");

  expect(await server.stop()).toBe(0);
});

it("answers behind a proxy only what arrived as HTTPS", async () => {
  const { url } = await start({ TLS_CERT_FILE: "", TLS_KEY_FILE: "", ...behindProxy.settings });

  expect((await fetch(`${url}/me`, { headers: behindProxy.headers })).status).toBe(401);
  expect((await fetch(`${url}/me`)).status).toBe(403);
});

it("mails no code to a demo account", async () => {
  const { url } = await start();

  const reply = await post(`${url}/auth/code`, { email: demoEmail.toUpperCase() });

  expect(reply).toMatchObject({ status: 404, body: { code: "no_account" } });
  expect(inbox.deliveries).toEqual([]);
});

it("refuses a token that a demo account got from the stand-in", async () => {
  const { url } = await start();

  const reply = await post(`${url}/auth/sign-out`, {}, await tokenFor(demoEmail));

  expect(reply.status).toBe(401);
});

it("won't start with neither a certificate nor a proxy", async () => {
  await expect(start({ TLS_CERT_FILE: "", TLS_KEY_FILE: "" })).rejects.toThrow(
    /exited with 1: .*TRUST_PROXY/,
  );
});

it("won't start on a database that isn't there", async () => {
  const gone = await createThrowawayDatabase();
  await gone.drop();

  await expect(start({ DATABASE_URL: gone.url })).rejects.toThrow("DATABASE_URL");
});

it.each(["drop schema drizzle cascade", "delete from drizzle.__drizzle_migrations where id > 1"])(
  "won't start on a database that is behind (%#)",
  async statement => {
    const behind = await createThrowawayDatabase();
    onTestFinished(() => behind.drop());
    await withConnection(behind.url, client => client.query(statement));

    await expect(start({ DATABASE_URL: behind.url })).rejects.toThrow("npm run ops -- migrate");
  },
);
