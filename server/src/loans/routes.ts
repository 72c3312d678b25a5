import {
  alreadyOutRequestSchema,
  carrierRequestSchema,
  dueRequestSchema,
  loanDetailSchema,
  loanRequestSchema,
  loansPageSchema,
  loansQuerySchema,
  promisedStockSchema,
  runningLoansSchema,
  writeSchema,
} from "@baton/domain";
import { type Api, idParams, savedResponse } from "../http/api";
import { saveOnce } from "../http/save-once";
import { lendWhatIsOut } from "./already-out";
import { callOffRest, cancelLoan, changeCarrier, changeDueDate } from "./change-loan";
import { createLoan } from "./create-loan";
import { listLoans, listRunningLoans } from "./list-loans";
import { readLoan } from "./loan-detail";
import { listPromised } from "./promised-stock";

export function loanRoutes(api: Api): void {
  api.get(
    "/loans",
    { schema: { querystring: loansQuerySchema, response: { 200: loansPageSchema } } },
    ({ user, query }) => listLoans(api.store.read, user, query),
  );

  api.get(
    "/loans/:id",
    { schema: { params: idParams, response: { 200: loanDetailSchema } } },
    ({ user, params }) => api.store.snapshot(db => readLoan(db, user, params.id)),
  );

  api.get("/running-loans", { schema: { response: { 200: runningLoansSchema } } }, ({ user }) =>
    listRunningLoans(api.store.read, user),
  );

  api.get(
    "/promised-stock",
    { schema: { response: { 200: promisedStockSchema } } },
    async ({ user }) => ({
      promised: await listPromised(api.store.read, user),
    }),
  );

  api.post("/loans", { schema: { body: loanRequestSchema, response: savedResponse } }, request =>
    saveOnce(request, tx => createLoan(tx, request.user, request.body)),
  );

  api.post(
    "/loans/already-out",
    { schema: { body: alreadyOutRequestSchema, response: savedResponse } },
    request => saveOnce(request, tx => lendWhatIsOut(tx, request.user, request.body)),
  );

  api.post(
    "/loans/:id/due",
    { schema: { params: idParams, body: dueRequestSchema, response: savedResponse } },
    request =>
      saveOnce(request, tx =>
        changeDueDate(tx, request.user, request.params.id, request.body.dueBackOn),
      ),
  );

  api.post(
    "/loans/:id/carrier",
    { schema: { params: idParams, body: carrierRequestSchema, response: savedResponse } },
    request =>
      saveOnce(request, tx =>
        changeCarrier(tx, request.user, request.params.id, request.body.carrierId),
      ),
  );

  api.post(
    "/loans/:id/cancel",
    { schema: { params: idParams, body: writeSchema, response: savedResponse } },
    request => saveOnce(request, tx => cancelLoan(tx, request.user, request.params.id)),
  );

  api.post(
    "/loans/:id/call-off-rest",
    { schema: { params: idParams, body: writeSchema, response: savedResponse } },
    request => saveOnce(request, tx => callOffRest(tx, request.user, request.params.id)),
  );
}
