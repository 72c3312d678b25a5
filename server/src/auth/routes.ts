import {
  codeReplySchema,
  type CodeRequest,
  codeRequestSchema,
  signOutReplySchema,
  verifyReplySchema,
  verifyRequestSchema,
} from "@baton/domain";
import { acceptanceChallenge } from "../handoffs/acceptance";
import type { Api } from "../http/api";
import { type Challenge, redeemCode, sendCode } from "./codes";
import { authenticate, endSession } from "./sessions";
import { noAccount, signInChallenge } from "./sign-in";

const config = { withoutToken: true };

export function authRoutes(api: Api): void {
  const { store, mailer } = api;

  async function challengeFor(
    { email, acceptance }: CodeRequest,
    authorization?: string,
  ): Promise<Challenge> {
    if (!api.maySignIn(email)) throw noAccount();
    if (!acceptance) return signInChallenge(store.read, email);

    const requester = await authenticate(api, authorization);
    return acceptanceChallenge(store.read, requester, email, acceptance);
  }

  api.post(
    "/auth/code",
    { config, schema: { body: codeRequestSchema, response: { 200: codeReplySchema } } },
    async ({ body, headers }) =>
      sendCode(store, mailer, await challengeFor(body, headers.authorization)),
  );

  api.post(
    "/auth/verify",
    { config, schema: { body: verifyRequestSchema, response: { 200: verifyReplySchema } } },
    async ({ body, headers }) => {
      const challenge = await challengeFor(body, headers.authorization);
      return { token: await redeemCode(store, challenge, body.code), user: challenge.user };
    },
  );

  api.post(
    "/auth/sign-out",
    { schema: { response: { 200: signOutReplySchema } } },
    async ({ headers }) => {
      await endSession(store, headers.authorization);
      return { signedOut: true as const };
    },
  );
}
