import type { User } from "@baton/domain";
import { createContext, use } from "react";
import type { SignedIn } from "../store/session";
import type { Workspace } from "../store/workspace";

export const SignedInContext = createContext<SignedIn | null>(null);

function useSignedIn(): SignedIn {
  const signedIn = use(SignedInContext);
  if (!signedIn) throw new Error("This screen needs a signed-in user.");

  return signedIn;
}

export function useWorkspace(): Workspace {
  return useSignedIn().workspace;
}

export function useUser(): User {
  return useSignedIn().user;
}
