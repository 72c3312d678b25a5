import { z } from "zod";
import { limits } from "../limits";
import { idSchema, timeSchema, typedText, writeSchema } from "./basics";
import { roleSchema } from "./directory";

export const noticeContentSchema = z.object({
  title: typedText("The title", 1, limits.noticeTitleLength),
  body: typedText("The message", 1, limits.noticeBodyLength),
  audienceRoles: z.array(roleSchema).min(1, "Choose who should read it.").max(3),
});
export type NoticeContent = z.infer<typeof noticeContentSchema>;

/** POST /notices and PUT /notices/:id. DELETE /notices/:id takes only a clientId. */
export const noticeRequestSchema = writeSchema.extend(noticeContentSchema.shape);
export type NoticeRequest = z.infer<typeof noticeRequestSchema>;

const noticeSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  authorName: z.string(),
  title: z.string(),
  body: z.string(),
  audienceRoles: z.array(roleSchema),
  publishedAt: timeSchema,
  /** When its title or message last changed. */
  editedAt: timeSchema.nullable(),
  /** One's own notices count as read. */
  read: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;

/** POST /notices/:id/read */
export const noticeReadSchema = writeSchema.extend({
  /** The notice's `editedAt` when it was read. Left out, the read counts for any text. */
  editedAt: timeSchema.nullable().optional(),
});
export type NoticeRead = z.infer<typeof noticeReadSchema>;

/** A read may wait in an outbox while the notice is edited. */
export function isReadOfLatestText(read: NoticeRead, notice: Pick<Notice, "editedAt">): boolean {
  return read.editedAt === undefined || read.editedAt === notice.editedAt;
}

/** GET /notices: the newest 200 of those for the user's role or written by them, newest first. */
export const noticesReplySchema = z.object({ notices: z.array(noticeSchema) });
