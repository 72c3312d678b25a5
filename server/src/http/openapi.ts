import { problemSchema } from "@baton/domain";
import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import manifest from "../../package.json" with { type: "json" };
import type { Api } from "./api";

/** Describes the routes that are added after this, from their own schemas. */
export async function publishOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Baton", version: manifest.version },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
    },
    transform: described =>
      jsonSchemaTransform({
        ...described,
        schema: {
          ...described.schema,
          security: described.route.config?.withoutToken ? [] : [{ token: [] }],
          response: Object.assign({ default: problemSchema }, described.route.schema?.response),
        },
      }),
  });

  api.get("/openapi.json", () => api.swagger());
}
