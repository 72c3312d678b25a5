import { idSchema, savedSchema, type User } from "@baton/domain";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Store } from "../db/store";
import type { Mailer } from "../mail/mailer";

declare module "fastify" {
  interface FastifyInstance {
    store: Store;
    mailer: Mailer;
    maySignIn: (email: string) => boolean;
  }

  interface FastifyRequest {
    /** Set on every route that needs a token. */
    user: User;
  }

  interface FastifyContextConfig {
    withoutToken?: boolean;
    withoutTls?: boolean;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const idParams = z.object({ id: idSchema });

export const savedResponse = { 200: savedSchema };
