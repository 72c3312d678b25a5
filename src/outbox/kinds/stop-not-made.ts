import type { NotMadeRequest } from "@baton/domain";
import { randomUUID } from "expo-crypto";
import type { Work } from "../work";
import type { KindDefinition } from "./definition";

export function stopNotMadeWork(
  planId: string,
  title: string,
  attempt: Omit<NotMadeRequest, "clientId">,
): Work {
  return {
    kind: "stop_not_made",
    subjectId: planId,
    title,
    serials: [],
    payload: { clientId: randomUUID(), ...attempt },
  };
}

export const stopNotMade: KindDefinition<"stop_not_made"> = {
  words: { label: "Stop not made", icon: "x-circle", tone: "warning" },
  isTitledBySerial: false,
  summary: null,
  path: work => `/stops/${work.subjectId}/not-made`,
  photoIds: () => [],
  confirmation: () => null,
  rows: () => [],
  withOnlyRows: null,
  closesTask: () => false,
  holdsBackSerials: false,
  discardsLaterSteps: false,
  effect: work => ({ attempt: work.payload }),
};
