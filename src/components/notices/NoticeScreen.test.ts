import { launch, openAs, phoneOf } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { problem } from "../../../testing/faults";
import { button, eventually, returnToApp, see, seeNo, tap, type } from "../../../testing/user";

let company;
let notice;

beforeEach(async () => {
  company = await startCompany();
  notice = await company.manager.post("/notices", {
    title: "Bridge closed",
    body: "Take the ring road.",
    audienceRoles: ["carrier", "manager"],
  });
});

async function openNotice() {
  await tap(/^Notices/);
  await tap("Bridge closed");
  await see("Take the ring road.");
}

it("counts a notice as read when it is opened without signal", async () => {
  const phone = await openAs(company, company.carrier);
  phone.setSignal(false);

  await openNotice();
  await tap("Back");

  await see("Offline · 1 queued item");
  await seeNo("Unread");
});

it("lets its author edit it", async () => {
  await openAs(company, company.manager);
  await openNotice();

  await tap("Edit");
  await type("Message", "The bridge is open again.");
  await tap("Save");

  await see("The bridge is open again.");
});

it("lets its author delete it", async () => {
  await openAs(company, company.manager);
  await openNotice();

  await tap("Delete");
  await see("Delete this notice?");
  await tap("Delete");

  await see("No notices");
});

it("offers another manager neither", async () => {
  await openAs(company, await company.hire("Max Peters", "manager"));

  await openNotice();

  await seeNo(/^(Edit|Delete)$/);
});

it("says beside the title that it is too long", async () => {
  await openAs(company, company.manager);
  await tap("New notice");

  await type("Title", "x".repeat(81));

  await see("81 characters. The limit is 80.");
});

it("asks before throwing away what was typed", async () => {
  await openAs(company, company.manager);
  await tap("New notice");
  await type("Title", "Half a thought");

  await tap("Close");

  await see("Discard what you wrote?");
});

it("saves a text again that an edit with a lost reply has replaced", async () => {
  const phone = await openAs(company, company.manager);
  await openNotice();
  await tap("Edit");
  const edits = () => phone.callsTo(`/notices/${notice.id}`);
  phone.intercept = async (call, pass) => {
    const response = await pass();
    if (edits().slice(0, 2).includes(call)) throw new Error("fetch failed");
    return response;
  };

  for (const text of ["Use dock A.", "Use dock B.", "Use dock A."]) {
    await type("Message", text);
    await tap("Save");
  }
  await see("Notice saved.");

  expect(await company.sql("select body from notices")).toEqual([{ body: "Use dock A." }]);
});

it("marks a notice that is edited while it is open, and records that it was read again", async () => {
  const reads = () => company.sql("select * from notice_reads");
  await openAs(company, company.carrier);
  await openNotice();
  await eventually(async () => expect(await reads()).toHaveLength(1));

  await company.sql(
    "with unread as (delete from notice_reads) update notices set edited_at = now()",
  );
  await returnToApp();

  await see(/^Edited /);
  await eventually(async () => expect(await reads()).toHaveLength(1));
});

it("gives Home no count of unread notices when they failed to load", async () => {
  const phone = await phoneOf(company, company.carrier);
  phone.intercept = (call, pass) => (call.path === "/notices" ? problem(503) : pass());

  launch(phone);

  await eventually(() => expect(button("Unread: not known")).toBeOnTheScreen());
});
