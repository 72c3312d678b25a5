import { router } from "expo-router";
import type { OutboxItem } from "../outbox/item";
import { itemsOf } from "../outbox/kinds/table";
import { draftOf } from "../outbox/work";
import type { Draft } from "../storage/draft";
import { askToConfirm } from "../store/question";
import { draftLink } from "../views/links";
import { describeDiscard } from "../views/outbox/discard-words";
import { useRemovedRowsReports } from "./useRemovedRowsReports";
import { useWorkspace } from "./useWorkspace";

type OutboxActions = {
  fix: (item: OutboxItem) => void;
  retry: (item: OutboxItem) => Promise<boolean>;
  setAside: (item: OutboxItem) => Promise<void>;
  discard: (item: OutboxItem) => Promise<boolean>;
  /** Makes refused work a draft again. It keeps its place in the queue meanwhile. */
  reopen: (item: OutboxItem, draft: Draft) => Promise<void>;
};

export function useOutboxActions(): OutboxActions {
  const { drafts, outbox, flush, discard } = useWorkspace();
  const askAboutReports = useRemovedRowsReports();

  return {
    fix({ clientId }) {
      const reopened = drafts.find(clientId);
      router.navigate(reopened ? draftLink(reopened) : `/outbox/${clientId}`);
    },

    async retry({ clientId }) {
      const dropChanges = {
        title: "Send it as it was?",
        message: "The changes that you have made to it since will be lost.",
        label: "Retry",
        isDestructive: true,
      };
      if (drafts.find(clientId) && !(await askToConfirm(dropChanges))) return false;

      await drafts.remove(clientId);
      await outbox.update(clientId, { state: "queued", refusal: null });
      void flush();
      return true;
    },

    async setAside({ clientId }) {
      await outbox.update(clientId, { state: "set_aside" });
      void flush();
    },

    async discard(item) {
      const { work } = item;
      const draft = draftOf(work);
      const hasRow = draft?.kind === "report" && drafts.find(draft.scanDraftId ?? "");
      const rowWarning = hasRow ? "\n\nIts row will no longer say Damaged." : "";

      const isSure = await askToConfirm({
        title: `Discard "${work.title}"?`,
        message: describeDiscard(item, outbox.items()) + rowWarning,
        label: "Discard",
        isDestructive: true,
      });

      if (!isSure || !(await askAboutReports(work.subjectId, itemsOf(work)))) return false;

      await discard(item.clientId);
      return true;
    },

    async reopen({ work }, draft) {
      await drafts.restore(draft, itemsOf(work));
      router.replace(draftLink(draft));
    },
  };
}
