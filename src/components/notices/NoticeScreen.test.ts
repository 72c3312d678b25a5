import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { see, seeNo, tap, type } from "../../../testing/user";

let company;

beforeEach(async () => {
  company = await startCompany();
  await company.manager.post("/notices", {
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
