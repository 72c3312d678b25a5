import { NO_PLACE, type Serial } from "@baton/domain";
import { randomUUID } from "expo-crypto";
import type { ReportDraft } from "../../storage/draft";
import type { Work } from "../work";
import type { KindDefinition } from "./definition";

export function damageReportWork(draft: ReportDraft, createdAt: string): Work {
  const { id, serial, note, occasion } = draft;

  return {
    kind: "damage_report",
    draft,
    subjectId: id,
    title: serial,
    serials: [serial],
    payload: { clientId: id, serial, note: note.trim(), createdAt, ...occasion },
  };
}

export const damageReport: KindDefinition<"damage_report"> = {
  words: { label: "Damage report", icon: "camera", tone: "danger" },
  isTitledBySerial: true,
  summary: null,
  path: () => "/damage-reports",
  photoIds: work => work.draft.photoIds,
  confirmation: ({ payload: { clientId, createdAt } }) =>
    createdAt ? { clientId, confirmedAt: createdAt, ...NO_PLACE } : null,
  rows: () => [],
  withOnlyRows: null,
  closesTask: () => false,
  // The server lets a receipt or a handoff name a report that hasn't arrived yet.
  holdsBackSerials: false,
  discardsLaterSteps: true,
  effect: work => ({ filedReport: work.payload }),
};

export function withdrawReportWork(reportId: string, serial: Serial): Work {
  return {
    kind: "withdraw_report",
    subjectId: reportId,
    title: serial,
    serials: [serial],
    payload: { clientId: randomUUID() },
  };
}

export const withdrawReport: KindDefinition<"withdraw_report"> = {
  words: { label: "Report withdrawn", icon: "corner-up-left", tone: "neutral" },
  isTitledBySerial: true,
  summary: null,
  path: work => `/damage-reports/${work.subjectId}/withdraw`,
  photoIds: () => [],
  confirmation: () => null,
  rows: () => [],
  withOnlyRows: null,
  closesTask: () => false,
  holdsBackSerials: false,
  discardsLaterSteps: false,
  effect: work => ({ withdrawnReportId: work.subjectId }),
};
