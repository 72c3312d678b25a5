import { useStore } from "zustand";
import type { DamagedWork } from "../storage/damaged-work";
import { askToConfirm } from "../store/question";
import { damagedTitle } from "../views/outbox/damaged-words";
import { useServices } from "./useServices";
import { useWorkspace } from "./useWorkspace";

export function useDamagedWork(): DamagedWork[] {
  const { outbox, drafts } = useWorkspace();
  const damagedItems = useStore(outbox.damaged.state);
  const damagedDrafts = useStore(drafts.damaged.state);

  return [...damagedItems, ...damagedDrafts];
}

/** Gives the action, which asks first and says whether the work was discarded. */
export function useDiscardDamaged(): (work: DamagedWork) => Promise<boolean> {
  const { outbox, drafts } = useWorkspace();
  const { photos } = useServices();

  return async work => {
    const isSure = await askToConfirm({
      title: `Discard "${damagedTitle(work)}"?`,
      message: "What is left of it will be deleted from this phone.",
      label: "Discard",
      isDestructive: true,
    });
    if (!isSure) return false;

    const isDraft = drafts.damaged.state.getState().includes(work);
    await (isDraft ? drafts : outbox).remove(work.clientId);
    void photos.sweep();
    return true;
  };
}
