import type { CorrectionRequest, Saved } from "@baton/domain";
import type { Api } from "./client";
import { writeOnline } from "./write";

export function correctHeadsets(
  api: Api,
  request: Omit<CorrectionRequest, "clientId">,
): Promise<Saved> {
  return writeOnline(api, "POST", "/corrections", request);
}
