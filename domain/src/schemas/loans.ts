import { z } from "zod";
import { limits } from "../limits";
import {
  daySchema,
  idSchema,
  nextCursorSchema,
  noteSchema,
  pageQuerySchema,
  timeSchema,
  typedText,
  writeSchema,
} from "./basics";
import { moveKindSchema, serialSchema, storedSerialsSchema, tooManyHeadsets } from "./custody";
import { notMadeSchema } from "./plans";

export const loanStatusSchema = z.enum(["planned", "out", "returned", "cancelled"]);
export type LoanStatus = z.infer<typeof loanStatusSchema>;

const TOO_FEW = "A loan needs at least one headset.";
const TOO_MANY = tooManyHeadsets("loan", limits.headsetsPerLoan);

export const DUE_BEFORE_DELIVERY = "A loan can't be due back before its delivery.";

export const loanCountSchema = z
  .int("Give the number of headsets as a whole number.")
  .min(1, TOO_FEW)
  .max(limits.headsetsPerLoan, TOO_MANY);

export const loanTermsSchema = z
  .object({
    borrowerSiteId: idSchema,
    warehouseSiteId: idSchema,
    count: loanCountSchema,
    deliverOn: daySchema,
    dueBackOn: daySchema,
    model: typedText("The model", 1, limits.nameLength).nullish(),
    carrierId: idSchema.nullish(),
    note: noteSchema.nullish(),
  })
  .refine(({ deliverOn, dueBackOn }) => deliverOn <= dueBackOn, DUE_BEFORE_DELIVERY);
export type LoanTerms = z.infer<typeof loanTermsSchema>;

/** POST /loans, for managers. With a carrier it plans a pickup and a delivery; without, a parcel. */
export const loanRequestSchema = loanTermsSchema.safeExtend(writeSchema.shape);
export type LoanRequest = z.infer<typeof loanRequestSchema>;

/** POST /loans/already-out makes a loan of headsets that a borrower holds with no due date. */
export const alreadyOutRequestSchema = writeSchema.extend({
  borrowerSiteId: idSchema,
  serials: z.array(serialSchema).min(1, TOO_FEW).max(limits.headsetsPerLoan, TOO_MANY),
  dueBackOn: daySchema,
  carrierId: idSchema.nullish(),
});
export type AlreadyOutRequest = z.infer<typeof alreadyOutRequestSchema>;

/** POST /loans/:id/due. POST /loans/:id/cancel and /loans/:id/call-off-rest take only a clientId. */
export const dueRequestSchema = writeSchema.extend({ dueBackOn: daySchema });

/** POST /loans/:id/carrier */
export const carrierRequestSchema = writeSchema.extend({ carrierId: idSchema });

const loanSchema = z.object({
  id: idSchema,
  number: z.number(),
  status: loanStatusSchema,
  borrowerSiteId: idSchema,
  borrowerName: z.string(),
  /** These three are null for a loan that was made of headsets already at the borrower. */
  warehouseSiteId: idSchema.nullable(),
  warehouseName: z.string().nullable(),
  deliverOn: daySchema.nullable(),
  carrierId: idSchema.nullable(),
  carrierName: z.string().nullable(),
  count: z.number(),
  model: z.string().nullable(),
  note: z.string().nullable(),
  firstDueBackOn: daySchema,
  dueBackOn: daySchema,
  /** Every headset that has been on it, replacements included. */
  lentCount: z.number(),
  /** Those that haven't come back, the missing and the retired included. */
  outCount: z.number(),
  missingCount: z.number(),
  retiredCount: z.number(),
});
export type Loan = z.infer<typeof loanSchema>;

const loanListSchema = z.enum(["overdue", "running", "planned", "finished"]);
export type LoanList = z.infer<typeof loanListSchema>;

export const loansQuerySchema = pageQuerySchema.extend({
  /** Without one: all that aren't finished, the earliest due first. */
  list: loanListSchema.optional(),
  borrowerSiteId: idSchema.optional(),
  /** The caller's day, which decides what is overdue. The server's own stands in. */
  today: daySchema.optional(),
});
export type LoansQuery = z.infer<typeof loansQuerySchema>;

/** GET /loans, for managers. */
export const loansPageSchema = z.object({
  loans: z.array(loanSchema),
  nextCursor: nextCursorSchema,
});
export type LoansPage = z.infer<typeof loansPageSchema>;

const doneStepSchema = z.object({
  kind: z.enum(["picked_up", "sent", "delivered", "put_on_loan", "returned", "lent_again"]),
  moveId: idSchema,
  moveKind: moveKindSchema,
  /** Of this loan's headsets only. */
  count: z.number(),
  damagedCount: z.number(),
  performedByName: z.string().nullable(),
  acceptedBy: z.string().nullable(),
  confirmedAt: timeSchema,
});
export type DoneLoanStep = z.infer<typeof doneStepSchema>;

const openStepSchema = z.object({
  kind: z.enum(["pickup", "delivery", "collection", "parcel_to_send", "parcel_under_way"]),
  count: z.number(),
  dueAt: timeSchema.nullable(),
  notMade: notMadeSchema.nullable(),
});
export type OpenLoanStep = z.infer<typeof openStepSchema>;

/** GET /loans/:id, for managers. */
export const loanDetailSchema = loanSchema.extend({
  /** All that haven't come back, the missing and the retired included. */
  outSerials: storedSerialsSchema,
  missingSerials: storedSerialsSchema,
  retiredSerials: storedSerialsSchema,
  /** Oldest first. */
  doneSteps: z.array(doneStepSchema),
  openSteps: z.array(openStepSchema),
});
export type LoanDetail = z.infer<typeof loanDetailSchema>;

const runningLoanSchema = loanSchema.pick({
  id: true,
  number: true,
  borrowerSiteId: true,
  status: true,
  count: true,
  model: true,
  deliverOn: true,
  dueBackOn: true,
});
export type RunningLoan = z.infer<typeof runningLoanSchema>;

/** GET /running-loans, for everyone: the loans that are `out`, the earliest due first. */
export const runningLoansSchema = z.object({
  loans: z.array(runningLoanSchema),
  /** Those that haven't begun. Only managers get any. */
  planned: z.array(runningLoanSchema),
});
export type RunningLoans = z.infer<typeof runningLoansSchema>;

const promiseSchema = z.object({
  warehouseSiteId: idSchema,
  model: z.string().nullable(),
  count: z.number(),
});
export type PromisedStock = z.infer<typeof promiseSchema>;

/** GET /promised-stock, for managers: what each open plan will still take from its warehouse. */
export const promisedStockSchema = z.object({ promised: z.array(promiseSchema) });
