import { randomInt } from "node:crypto";
import { beforeAll, expect, it, onTestFinished } from "vitest";
import { applyFleetReply, mergeGroups } from "../../../src/api/fleet-copy";
import { behindProxy, startBuiltServer } from "../../testing/built-server";
import { confirmation, itemsOf, manySerials, party, times } from "../../testing/inputs";
import { startSmtpInbox } from "../../testing/smtp-inbox";
import { onPostgres } from "../../testing/stores";
import { copyDatabase } from "../../testing/throwaway-database";

const SERIALS = manySerials(400);

let inbox;

beforeAll(async () => {
  inbox = await startSmtpInbox({ disabledCommands: ["STARTTLS"] });
  return () => inbox.stop();
});

async function startServer(databaseUrl) {
  const server = await startBuiltServer({
    ...behindProxy.settings,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
  });

  onTestFinished(async () => void (await server.stop()));
  return server;
}

async function call(server, { token }, path, body?) {
  const response = await fetch(server.url + path, {
    method: body ? "POST" : "GET",
    body: JSON.stringify(body),
    headers: {
      ...behindProxy.headers,
      authorization: `Bearer ${token}`,
      "content-type": "application/json",
    },
  });

  expect(response.status).toBe(200);
  return response.json();
}

function give(server, keeper, to, serials) {
  const handoff = { direction: "give", counterpart: party(to), acceptedBy: "Alex Dunn" };
  return call(server, keeper, "/handoffs", {
    ...confirmation(),
    ...handoff,
    items: itemsOf(serials),
  });
}

async function refresh(server, user, copy?) {
  return applyFleetReply(
    copy,
    await call(server, user, `/fleet?since=${copy?.changes.cursor ?? ""}`),
  );
}

function headsetsIn({ base, changes }) {
  return mergeGroups(base.groups, changes.groups)
    .flatMap(({ serials, ...state }) => serials.map(serial => ({ serial, ...state })))
    .sort((one, other) => one.serial.localeCompare(other.serial));
}

onPostgres(() => {
  it("ends with the server's fleet after overlapping writes on two processes", async ({
    databaseUrl,
    stock,
    keeper,
    carrier,
    borrower,
  }) => {
    await stock(SERIALS);
    const servers = await times(2, () => startServer(databaseUrl));
    const first = await refresh(servers[0], carrier);

    // Each headset moves once, so no later write can make up for a change that was missed.
    const unmoved = [...SERIALS];
    const writing = times(8, async writer => {
      while (unmoved.length > 0) {
        const serials = unmoved.splice(0, randomInt(1, 10));
        await give(servers[writer % 2], keeper, writer < 4 ? carrier : borrower, serials);
      }
    });

    let copy = first;
    while (unmoved.length > 0) copy = await refresh(servers[randomInt(2)], carrier, copy);
    await writing;
    copy = await refresh(servers[0], carrier, copy);

    expect(copy.base).toBe(first.base);
    expect(headsetsIn(copy)).toEqual(headsetsIn(await refresh(servers[1], carrier)));
  });

  it("ends with the fleet of a restored database, which has given out its numbers again", async ({
    databaseUrl,
    stock,
    keeper,
    carrier,
    borrower,
  }) => {
    await stock(SERIALS);
    const backup = await copyDatabase(databaseUrl);
    onTestFinished(() => backup.drop());
    const [lost, restored] = await Promise.all([databaseUrl, backup.url].map(startServer));

    await give(lost, keeper, carrier, [SERIALS[0]]);
    const beforeRestore = await refresh(lost, carrier);
    await give(restored, keeper, borrower, [SERIALS[1]]);
    await give(restored, keeper, borrower, [SERIALS[2]]);

    expect(headsetsIn(await refresh(restored, carrier, beforeRestore))).toEqual(
      headsetsIn(await refresh(restored, carrier)),
    );
  });
});
