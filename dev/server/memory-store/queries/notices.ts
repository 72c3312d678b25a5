import type { NoticeQueries } from "../../../../server/src/db/queries/notices";
import type { ReadOnlyTables } from "../../../../server/src/db/tables";

export function noticeQueries(db: ReadOnlyTables): NoticeQueries {
  return {
    async findNoticesTo(role, limit) {
      const notices = await db.notices.find({}, { by: ["publishedAt"], descending: true });
      return notices.filter(notice => notice.audienceRoles.includes(role)).slice(0, limit);
    },
  };
}
