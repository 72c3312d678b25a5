import type { TasksReply } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import type { QueryResult } from "../api/query";
import { tasksQuery } from "../api/tasks";
import type { HomeRow } from "../views/home/home-row";
import { homeRows } from "../views/home/home-rows";
import { useDraftsWhileFocused } from "./useDraft";
import { useOnReturn } from "./useOnReturn";
import { useOutbox } from "./useOutbox";
import { usePackingLists } from "./usePackingLists";
import { useParcels } from "./useParcels";
import { useWorkspace } from "./useWorkspace";

const REFRESH_EVERY_MS = 60_000;

/** Home's rows, kept fresh while Home is on screen. */
export function useHome(): { query: QueryResult<TasksReply>; rows: HomeRow[] } {
  const { api, refresh } = useWorkspace();
  const query = useQuery(tasksQuery(api));
  const drafts = useDraftsWhileFocused();
  const items = useOutbox();
  const packingLists = usePackingLists();
  const { parcels } = useParcels();
  const isFocused = useIsFocused();

  useOnReturn(() => void refresh());

  useEffect(() => {
    if (!isFocused) return;

    const timer = setInterval(() => void refresh(), REFRESH_EVERY_MS);
    return () => clearInterval(timer);
  }, [isFocused, refresh]);

  const tasks = query.data?.tasks;
  return {
    query,
    rows: homeRows({ ...drafts, tasks: tasks ?? [], items, packingLists, parcels }),
  };
}
