import { randomUUID } from "node:crypto";
import type { InjectOptions, RouteOptions } from "fastify";
import { z } from "zod";

type Call = { name: string; method: InjectOptions["method"]; url: string; body?: z.ZodObject };

/** A call to each route that the app has, so that a test can't miss a new one. */
export function callsTo(routes: RouteOptions[], param: string = randomUUID()): Call[] {
  return routes.map(({ method, url, schema }) => ({
    name: `${String(method)} ${url}`,
    method: method as InjectOptions["method"],
    url: url.replace(/:\w+/g, param),
    body: schema?.body instanceof z.ZodObject ? schema.body : undefined,
  }));
}
