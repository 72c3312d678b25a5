import { expect, it } from "vitest";
import { A, B, C, times } from "../../testing/inputs";
import { lend, listLoans, planLoan } from "../../testing/loans";
import { onBothStores } from "../../testing/stores";
import { idsOf } from "../lib/lists";

onBothStores(() => {
  it("sorts loans into their lists by the caller's day", async company => {
    const overdue = await lend(company, [A], { dueBackOn: "2031-04-01" });
    const dueToday = await lend(company, [B], { dueBackOn: "2031-04-02" });
    const returned = await lend(company, [C]);
    await returned.collect([C]);
    const planned = await planLoan(company, 1);

    const listed = async list =>
      idsOf((await listLoans(company.manager, `list=${list}&today=2031-04-02`)).loans);

    expect(await listed("overdue")).toEqual([overdue.id]);
    expect(await listed("running")).toEqual([dueToday.id]);
    expect(await listed("planned")).toEqual([planned.id]);
    expect(await listed("finished")).toEqual([returned.id]);
  });

  it("lists one borrower's loans", async company => {
    const other = await company.operations.addSite("Next Door", "borrower", 52, 5);
    await planLoan(company, 1);
    await planLoan(company, 2, { borrowerSiteId: other.id });

    const { loans } = await listLoans(company.manager, `borrowerSiteId=${other.id}`);

    expect(loans).toMatchObject([{ borrowerName: "Next Door", carrierName: "Cal", count: 2 }]);
  });

  it("gives each loan once across pages", async company => {
    await times(52, () => planLoan(company, 1, { carrierId: undefined }));

    const first = await listLoans(company.manager, "list=planned");
    const second = await listLoans(company.manager, `list=planned&cursor=${first.nextCursor}`);

    expect(new Set(idsOf([...first.loans, ...second.loans])).size).toBe(52);
    expect([second.loans.length, second.nextCursor]).toEqual([2, null]);
  });

  it("says how much of a warehouse's stock is promised and not yet picked up or packed", async company => {
    const { manager, warehouse, stock } = company;
    await stock([A]);
    await (await planLoan(company, 3, { model: "VR-5" })).pickUp([A]);
    await planLoan(company, 4, { carrierId: undefined });
    await (await planLoan(company, 5)).change("cancel");

    expect((await manager.get("/promised-stock")).body.promised).toEqual([
      { warehouseSiteId: warehouse.id, model: "VR-5", count: 2 },
      { warehouseSiteId: warehouse.id, model: null, count: 4 },
    ]);
  });
});
