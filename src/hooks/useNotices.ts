import type { Notice } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { noticesQuery } from "../api/notices";
import type { QueryResult } from "../api/query";
import { effectOf } from "../outbox/kinds/table";
import { useOutbox } from "./useOutbox";
import { useWorkspace } from "./useWorkspace";

/** The user's notices, counting as read those that were opened without signal. */
export function useNotices(): QueryResult<Notice[]> {
  const { data, error, dataUpdatedAt, refetch } = useQuery(noticesQuery(useWorkspace().api));
  const openedIds = new Set(useOutbox().map(item => effectOf(item.work).readNoticeId));

  const notices = data?.notices.map(notice => ({
    ...notice,
    read: notice.read || openedIds.has(notice.id),
  }));
  return { data: notices, error, dataUpdatedAt, refetch };
}
