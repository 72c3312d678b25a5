import { z } from "zod";
import { idSchema } from "./basics";

export const roleSchema = z.enum(["keeper", "carrier", "manager"]);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  siteId: idSchema.nullable(),
  siteName: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const siteSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: z.enum(["warehouse", "borrower"]),
  city: z.string(),
  address: z.string().nullable(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
});
export type Site = z.infer<typeof siteSchema>;

/** GET /me */
export const meReplySchema = z.object({ user: userSchema });

/** GET /directory: every site, the active staff and the cargo companies, each by name. */
export const directorySchema = z.object({
  sites: z.array(siteSchema),
  staff: z.array(userSchema),
  /** Deactivated accounts. They may still hold headsets, but can't be given any. */
  formerStaff: z.array(userSchema.pick({ id: true, displayName: true })),
  cargoCompanies: z.array(z.string()),
});
export type Directory = z.infer<typeof directorySchema>;
