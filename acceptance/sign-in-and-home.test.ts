import { launch, openAs } from "../testing/app";
import { startCompany } from "../testing/company";
import { createPhone } from "../testing/phone";
import { button, eventually, see, signIn, tap, type } from "../testing/user";

it("1. tells someone who is not on the staff list so, and creates no account", async () => {
  const company = await startCompany();
  launch(createPhone(company.url));

  await type("Work e-mail", "stranger@example.com");
  await tap("Send code");

  await see("No account found. Ask operations.");
  expect(await company.sql("select 1 from staff_users where email like 'stranger%'")).toEqual([]);
});

it("10. shows a manager's notice to a carrier as unread until they open it", async () => {
  const company = await startCompany();
  await openAs(company, company.manager);
  await tap("New notice");
  await type("Title", "Bridge closed");
  await type("Message", "Take the ring road on Friday.");
  await tap("Carriers");
  await tap("Post notice");
  await see("Notice posted.");

  await openAs(company, company.carrier);
  await tap("Unread: 1");
  await tap("Bridge closed");
  await see("Take the ring road on Friday.");
  await tap("Back");
  await tap("Back");

  expect(button("Unread: 0")).toBeOnTheScreen();
  await eventually(async () =>
    expect(await company.sql("select user_id from notice_reads")).toEqual([
      { user_id: company.carrier.id },
    ]),
  );
});

it("12. tells a new user without tasks that nothing is waiting", async () => {
  const company = await startCompany();
  launch(createPhone(company.url));

  await signIn(company, company.carrier);

  expect(await see("Nothing waiting for you.")).toBeOnTheScreen();
});
