import type { Place } from "@baton/domain";
import type { FastifyInstance } from "fastify";
import type { SiteRow, StaffRow } from "../../../server/src/db/schema";
import { Caller, type Reply } from "../../../server/testing/caller";

/** A signed-in member of the demo's staff, who calls the real routes as their phone would. */
export type DemoUser = StaffRow & {
  write: (url: string, body?: object) => Promise<Reply["body"]>;
  upload: (photo: Buffer) => Promise<Reply["body"]>;
};

async function succeeding(call: Promise<Reply>): Promise<Reply["body"]> {
  const { status, body } = await call;
  if (status !== 200) throw new Error(`The demo data was refused: ${body.message}`);

  return body;
}

export function signedInAs(app: FastifyInstance, account: StaffRow, token: string): DemoUser {
  const phone = new Caller(app, token);

  return {
    ...account,
    write: (url, body) => succeeding(phone.write(url, body)),
    upload: photo => succeeding(phone.upload(photo)),
  };
}

export type TimeAndPlace = Place & { confirmedAt: string };

/** When and where something was confirmed: a few steps from the site's own point. */
export function at(site: SiteRow, confirmedAt: string): TimeAndPlace {
  return { confirmedAt, lat: site.lat + 0.0001, lng: site.lng - 0.0002, accuracyM: 12 };
}
