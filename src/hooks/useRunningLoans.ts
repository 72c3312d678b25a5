import type { RunningLoan } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { useWorkspace } from "./useWorkspace";

const NONE: RunningLoan[] = [];

/** From the phone's copy, the earliest due first. */
export function useRunningLoans(): RunningLoan[] {
  return useQuery(useWorkspace().copies.runningLoans).data?.loans ?? NONE;
}
