import { isReadOfLatestText, type Notice } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { noticesQuery } from "../api/notices";
import type { QueryResult } from "../api/query";
import { effectOf } from "../outbox/kinds/table";
import { useItemsNotIn } from "./useOutbox";
import { useWorkspace } from "./useWorkspace";

/** The user's notices, counting as read those that were opened without signal. */
export function useNotices(): QueryResult<Notice[]> {
  const { data, error, dataUpdatedAt, refetch } = useQuery(noticesQuery(useWorkspace().api));
  const reads = useItemsNotIn("notices").flatMap(item => effectOf(item.work).noticeRead ?? []);

  const notices = data?.notices.map(notice => ({
    ...notice,
    read:
      notice.read ||
      reads.some(read => read.noticeId === notice.id && isReadOfLatestText(read, notice)),
  }));
  return { data: notices, error, dataUpdatedAt, refetch };
}

/** Null when it isn't known. An old list can show that some are unread, but not that none is. */
export function useUnreadCount(): number | null {
  const { data, error } = useNotices();
  if (!data) return null;

  const count = data.filter(notice => !notice.read).length;
  return error && count === 0 ? null : count;
}
