import {
  fleetQuerySchema,
  fleetSchema,
  headsetDetailSchema,
  headsetsQuerySchema,
  headsetsReplySchema,
  serialSchema,
} from "@baton/domain";
import { z } from "zod";
import type { Api } from "../http/api";
import { readFleet } from "./fleet";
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
    { schema: { querystring: fleetQuerySchema, response: { 200: fleetSchema } } },
    ({ query }) => api.store.snapshot(snapshot => readFleet(snapshot, query.since)),
  );
}
