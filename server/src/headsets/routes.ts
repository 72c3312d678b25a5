import {
  fleetSchema,
  headsetDetailSchema,
  headsetsQuerySchema,
  headsetsReplySchema,
  serialSchema,
} from "@baton/domain";
import { z } from "zod";
import type { Api } from "../http/api";
import { fleetEtag, readFleet } from "./fleet";
import { readHeadset } from "./headset-detail";
import { searchHeadsets } from "./search";

const serialParams = z.object({ serial: serialSchema });

export function headsetRoutes(api: Api): void {
  const db = api.store.read;

  api.get(
    "/headsets",
    { schema: { querystring: headsetsQuerySchema, response: { 200: headsetsReplySchema } } },
    async ({ query }) => ({ headsets: await searchHeadsets(db, query.serial) }),
  );

  api.get(
    "/headsets/:serial",
    { schema: { params: serialParams, response: { 200: headsetDetailSchema } } },
    ({ params }) => readHeadset(db, params.serial),
  );

  api.get(
    "/fleet",
    { schema: { response: { 200: fleetSchema, 304: z.undefined() } } },
    async (request, reply) => {
      // The tag is read before the snapshot. A change in between then costs one needless download,
      // where the other order would leave the phone with an old copy under a current tag.
      const etag = await fleetEtag(db);
      if (request.headers["if-none-match"] === etag)
        return reply.header("etag", etag).code(304).send();

      const fleet = await readFleet(db);
      return reply.header("etag", etag).send(fleet);
    },
  );
}
