import type { Notice } from "@baton/domain";
import { randomUUID } from "expo-crypto";
import type { Work } from "../work";
import type { KindDefinition } from "./definition";

export function readNoticeWork(notice: Pick<Notice, "id" | "title" | "editedAt">): Work {
  return {
    kind: "read_notice",
    subjectId: notice.id,
    title: notice.title,
    serials: [],
    payload: { clientId: randomUUID(), editedAt: notice.editedAt },
  };
}

export const readNotice: KindDefinition<"read_notice"> = {
  words: { label: "Notice read", icon: "bell", tone: "neutral" },
  isTitledBySerial: false,
  summary: null,
  path: work => `/notices/${work.subjectId}/read`,
  photoIds: () => [],
  confirmation: () => null,
  rows: () => [],
  withOnlyRows: null,
  closesTask: () => false,
  holdsBackSerials: false,
  discardsLaterSteps: false,
  effect: work => ({ noticeRead: { ...work.payload, noticeId: work.subjectId } }),
};
