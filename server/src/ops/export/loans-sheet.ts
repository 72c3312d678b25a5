import { countToCollect, type Day, isOverdue, type Loan, type LoanStatus } from "@baton/domain";
import { day, type ExportSheet, sheetOf, text, whole } from "./sheet";

const statusNames: Record<LoanStatus, string> = {
  planned: "Planned",
  out: "Running",
  returned: "Finished",
  cancelled: "Cancelled",
};

export function loansSheet(loans: Loan[], today: Day): ExportSheet {
  return sheetOf("Loans", loans, [
    whole("Loan", loan => loan.number),
    text("Borrower", 32, loan => loan.borrowerName),
    text("Status", 12, loan => (isOverdue(loan, today) ? "Overdue" : statusNames[loan.status])),
    text("Model", 18, loan => loan.model),
    whole("Ordered", loan => loan.count),
    whole("Delivered", loan => loan.lentCount),
    whole("Returned", loan => loan.lentCount - loan.outCount),
    whole("Still out", countToCollect),
    whole("Missing", loan => loan.missingCount),
    whole("Written off", loan => loan.retiredCount),
    day("Delivery day", loan => loan.deliverOn),
    day("Due back", loan => loan.dueBackOn),
    day("First due back", loan => loan.firstDueBackOn),
    text("Warehouse", 24, loan => loan.warehouseName),
    text("Carrier", 22, loan => loan.carrierName),
    text("Note", 48, loan => loan.note),
  ]);
}
