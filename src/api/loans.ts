import {
  loanDetailSchema,
  loansPageSchema,
  promisedStockSchema,
  runningLoansSchema,
  type AlreadyOutRequest,
  type Day,
  type LoanDetail,
  type LoanTerms,
  type LoansPage,
  type LoansQuery,
  type PromisedStock,
  type RunningLoans,
  type Saved,
} from "@baton/domain";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import { KEEP_OFFLINE } from "./cache";
import type { Api } from "./client";
import { pagedQuery, type PagedQueryOptions } from "./query";
import { writeOnline } from "./write";

export function runningLoansQuery(api: Api): UseQueryOptions<RunningLoans> {
  return queryOptions<RunningLoans>({
    queryKey: ["running-loans"],
    queryFn: () => api.getCopy("/running-loans", runningLoansSchema),
    staleTime: 60_000,
    meta: KEEP_OFFLINE,
  });
}

export function loansQuery(api: Api, filters: LoansQuery): PagedQueryOptions<LoansPage> {
  const given = Object.entries(filters).filter(([, value]) => value);
  return pagedQuery(api, "/loans", Object.fromEntries(given), loansPageSchema);
}

export function loanQuery(api: Api, id: string): UseQueryOptions<LoanDetail> {
  return queryOptions<LoanDetail>({
    queryKey: ["loan", id],
    queryFn: () => api.get(`/loans/${encodeURIComponent(id)}`, loanDetailSchema),
  });
}

export function promisedStockQuery(api: Api): UseQueryOptions<{ promised: PromisedStock[] }> {
  return queryOptions<{ promised: PromisedStock[] }>({
    queryKey: ["promised-stock"],
    queryFn: () => api.get("/promised-stock", promisedStockSchema),
  });
}

export function createLoan(api: Api, terms: LoanTerms): Promise<Saved> {
  return writeOnline(api, "POST", "/loans", terms);
}

export function lendWhatIsOut(
  api: Api,
  terms: Omit<AlreadyOutRequest, "clientId">,
): Promise<Saved> {
  return writeOnline(api, "POST", "/loans/already-out", terms);
}

export function changeDueDate(api: Api, id: string, dueBackOn: Day): Promise<Saved> {
  return writeOnline(api, "POST", `/loans/${id}/due`, { dueBackOn });
}

export function changeCarrier(api: Api, id: string, carrierId: string): Promise<Saved> {
  return writeOnline(api, "POST", `/loans/${id}/carrier`, { carrierId });
}

export function cancelLoan(api: Api, id: string): Promise<Saved> {
  return writeOnline(api, "POST", `/loans/${id}/cancel`);
}

export function callOffRest(api: Api, id: string): Promise<Saved> {
  return writeOnline(api, "POST", `/loans/${id}/call-off-rest`);
}
