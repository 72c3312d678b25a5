import {
  codeReplySchema,
  meReplySchema,
  signOutReplySchema,
  verifyReplySchema,
  type CodeRequest,
  type User,
  type VerifyReply,
  type VerifyRequest,
} from "@baton/domain";
import type { Api } from "./client";

export async function requestCode(api: Api, request: CodeRequest): Promise<void> {
  await api.send("POST", "/auth/code", request, codeReplySchema);
}

export function verifyCode(api: Api, request: VerifyRequest): Promise<VerifyReply> {
  return api.send("POST", "/auth/verify", request, verifyReplySchema);
}

export async function revokeToken(api: Api): Promise<void> {
  await api.send("POST", "/auth/sign-out", {}, signOutReplySchema);
}

export async function fetchOwnAccount(api: Api): Promise<User> {
  const { user } = await api.get("/me", meReplySchema);
  return user;
}
