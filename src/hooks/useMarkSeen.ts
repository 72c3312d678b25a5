import { flagsQuery, markSeen, markUnseen } from "../api/flags";
import { recordQuery } from "../api/records";
import { useWorkspace } from "./useWorkspace";

type Marking = Record<"see" | "undo", (moveId: string) => Promise<void>>;

/** Takes a flagged record off the managers' list, or puts it back. */
export function useMarkSeen(): Marking {
  const { api, queryClient, refresh } = useWorkspace();

  async function reload(moveId: string): Promise<void> {
    await queryClient.invalidateQueries({ queryKey: flagsQuery(api).queryKey });
    await queryClient.invalidateQueries({ queryKey: recordQuery(api, moveId).queryKey });
    void refresh();
  }

  async function undo(moveId: string): Promise<void> {
    await markUnseen(api, moveId);
    await reload(moveId);
  }

  async function see(moveId: string): Promise<void> {
    await markSeen(api, moveId);
    await reload(moveId);
  }

  return { see, undo };
}
