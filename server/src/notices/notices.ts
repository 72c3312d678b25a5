import {
  isReadOfLatestText,
  type Notice,
  type NoticeContent,
  type NoticeRead,
  type NoticeRequest,
  type Saved,
  type User,
} from "@baton/domain";
import type { NoticeRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";
import { lookUpNames } from "../directory/names";
import { requireManager } from "../directory/permissions";
import { clientIdReused } from "../http/save-once";
import { distinct, idsOf } from "../lib/lists";
import { forbidden, notFound } from "../lib/refusal";
import { now } from "../lib/time";

const NOTICES_SHOWN = 200;

/** People see the notices that are addressed to their role, and those that they wrote. */
async function findVisibleNotices(db: Reader, user: User): Promise<NoticeRow[]> {
  const addressed = await db.findNoticesTo(user.role, NOTICES_SHOWN);
  const own = await db.notices.find(
    { authorId: user.id },
    { by: ["publishedAt"], descending: true, limit: NOTICES_SHOWN },
  );

  return [...own, ...addressed.filter(notice => notice.authorId !== user.id)]
    .sort((one, other) => other.publishedAt.localeCompare(one.publishedAt))
    .slice(0, NOTICES_SHOWN);
}

export async function listNotices(db: Reader, user: User): Promise<Notice[]> {
  const notices = await findVisibleNotices(db, user);
  const authorIds = notices.map(notice => notice.authorId);
  const names = await lookUpNames(db, authorIds);

  const reads = await db.noticeReads.pick(["noticeId"], {
    noticeId: idsOf(notices),
    userId: user.id,
  });
  const read = new Set(reads.map(each => each.noticeId));

  return notices.map(notice => ({
    ...notice,
    authorName: names.person(notice.authorId),
    read: notice.authorId === user.id || read.has(notice.id),
  }));
}

/** It comes from an outbox, so a notice that was changed or deleted since is no error. */
export async function markRead(
  tx: Transaction,
  user: User,
  id: string,
  request: NoticeRead,
): Promise<Saved> {
  const [notice] = await tx.notices.lock({ id });
  if (!notice?.audienceRoles.includes(user.role)) return { id };
  if (!isReadOfLatestText(request, notice)) return { id };

  const read = { noticeId: id, userId: user.id };
  if (!(await tx.noticeReads.first(read))) await tx.noticeReads.insert(read);

  return { id };
}

function contentOf({ title, body, audienceRoles }: NoticeRequest): NoticeContent {
  return { title, body, audienceRoles: distinct(audienceRoles) };
}

export async function publishNotice(
  tx: Transaction,
  user: User,
  request: NoticeRequest,
): Promise<Saved> {
  requireManager(user);

  const id = request.clientId;
  if (await tx.notices.first({ id })) throw clientIdReused();

  await tx.notices.insert({ id, authorId: user.id, publishedAt: now(), ...contentOf(request) });
  return { id };
}

async function lockOwnNotice(tx: Transaction, user: User, id: string): Promise<NoticeRow> {
  requireManager(user);

  const [notice] = await tx.notices.lock({ id });
  if (!notice) throw notFound("That notice has been deleted.");
  if (notice.authorId !== user.id) throw forbidden("Only its author can change a notice.");

  return notice;
}

export async function editNotice(
  tx: Transaction,
  user: User,
  id: string,
  request: NoticeRequest,
): Promise<Saved> {
  const before = await lockOwnNotice(tx, user, id);
  await tx.notices.update({ id }, contentOf(request));

  if (request.title !== before.title || request.body !== before.body) {
    await tx.notices.update({ id }, { editedAt: now() });
    await tx.noticeReads.delete({ noticeId: id });
  }

  return { id };
}

export async function deleteNotice(tx: Transaction, user: User, id: string): Promise<Saved> {
  await lockOwnNotice(tx, user, id);
  await tx.notices.delete({ id });

  return { id };
}
