import { openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { acceptAsBorrower, acceptWithCode, startHandoff } from "../../../testing/flows";
import { serials } from "../../../testing/inputs";
import { scan, see, seeNo, tap, type } from "../../../testing/user";

const [SPARE, SWAPPED, ...KEPT] = serials(26);
const LENT = [SWAPPED, ...KEPT];
const LAST_KEPT = KEPT.at(-1);

let company;

/** Looks at each role's Home, and stays on the carrier's phone. */
async function checkHomes({ carrier, needsAttention = null }) {
  await openAs(company, company.manager);
  await (needsAttention ? see(needsAttention) : seeNo("Needs attention"));

  await openAs(company, company.keeper);
  await see("Nothing waiting for you.");

  const phone = await openAs(company, company.carrier);
  for (const words of carrier) await see(words);
  return phone;
}

async function openLoans() {
  await openAs(company, company.manager);
  await tap("Loans");
}

async function review(phone, scanned) {
  await scan(phone, ...scanned);
  await tap("Review and confirm");
}

async function finishWithBorrower() {
  await acceptAsBorrower();
  await see("Sent");
}

async function planTheLoan() {
  await openLoans();
  await tap("New loan");
  await tap("Canal Clinic");
  await type("Number of headsets", "25");
  await tap("Cas Visser");
  await tap("Today");
  await tap("1 week");
  await tap("Plan loan");
  await see("of 25 delivered");
}

async function extendTheLoan() {
  await openLoans();
  await tap("Canal Clinic");
  await tap("Change due date");
  await tap("4 weeks more");
  await tap("Save");
  await see("Still out");
}

async function swapOne(phone) {
  await startHandoff("Receive", "Canal Clinic");
  await tap("Something else");
  await review(phone, [SWAPPED]);
  await finishWithBorrower();
  await tap("Done");

  await startHandoff("Give", "Canal Clinic");
  await tap("A swap or an extra for loan 1");
  await review(phone, [SPARE]);
  await finishWithBorrower();
}

it("takes a loan of 25 from its form to its end, with each role's Home right after each step", async () => {
  company = await startCompany();
  await company.stock([SPARE, ...LENT]);

  await planTheLoan();
  let phone = await checkHomes({ carrier: ["Pick up 25 headsets", /^Deliver 25/, "of 2 done"] });

  await tap("Scan and take");
  await review(phone, LENT);
  await acceptWithCode(company, company.keeper);
  await tap("Confirm");
  await see("Sent");
  phone = await checkHomes({ carrier: ["Deliver 25 headsets", "You hold 25 headsets"] });

  await tap("Scan and hand over");
  await review(phone, LENT.slice(0, 22));
  await see("3 fewer than planned.");
  await finishWithBorrower();
  phone = await checkHomes({ carrier: ["Deliver 3 headsets", "You hold 3 headsets"] });

  await tap("Scan and hand over");
  await review(phone, LENT.slice(22));
  await finishWithBorrower();
  await checkHomes({ carrier: ["Collect 25 headsets", "You hold no headsets"] });

  await extendTheLoan();
  phone = await checkHomes({ carrier: ["Nothing due this week.", "1 task due in over a week"] });
  await seeNo("Scan and take");

  await startHandoff("Receive", "Kim Bakker");
  await review(phone, [SPARE]);
  await acceptWithCode(company, company.keeper);
  await tap("Confirm");
  await tap("Done");
  await swapOne(phone);
  phone = await checkHomes({ carrier: ["1 task due in over a week", "You hold 1 headset"] });

  await tap("Later");
  await tap(/^Collect 25 headsets/);
  await review(phone, KEPT.slice(0, 23));
  await see("Not returned");
  await finishWithBorrower();
  phone = await checkHomes({ carrier: ["1 task due in over a week", "You hold 24 headsets"] });

  await tap("Later");
  await tap(/^Collect 2 headsets/);
  await review(phone, [SPARE]);
  await tap("They can't be found");
  await finishWithBorrower();
  await checkHomes({
    carrier: ["Nothing waiting for you.", "You hold 25 headsets"],
    needsAttention: "1 missing headset",
  });

  await openLoans();
  await tap(/^Finished/);
  await tap("Canal Clinic");
  await see("Missing");
  await see(LAST_KEPT);
}, 400_000);
