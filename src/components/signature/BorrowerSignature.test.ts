import { screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { launch, openAs } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { acceptAsBorrower, startHandoff } from "../../../testing/flows";
import { A, B } from "../../../testing/inputs";
import { eventually, moment, scan, see, tap, type } from "../../../testing/user";

let company, phone;

beforeEach(async () => {
  company = await startCompany();
  await company.stock([A, B]);
  phone = await openAs(company, company.keeper);

  await startHandoff("Give", "Canal Clinic");
  await scan(phone, A);
  await tap("Review and confirm");
  await see("Signature (optional)");
  fireGestureHandler(await eventually(() => getByGestureTestId("signature")), [
    { x: 10, y: 20 },
    { x: 300, y: 150 },
  ]);
  await see("Clear");
  await moment();
});

const sentHandoff = () =>
  eventually(async () => {
    const [handoff] = await company.sql(
      "select id, strokes from handoffs left join signatures on move_id = id",
    );
    expect(handoff).toBeDefined();
    return handoff;
  });

it("keeps a signature through a restart, and shows it on the handoff's page and PDF", async () => {
  launch(phone);
  await tap("Give to Canal Clinic");
  await tap("Review and confirm");
  await acceptAsBorrower();

  launch(phone, `/record/${(await sentHandoff()).id}`);
  await screen.findByLabelText("Signature of Dana Reyes");
  await tap("Share as PDF");

  await eventually(() => expect(phone.sharedPages[0]).toContain('d="M10 20L10 20 300 150"'));
});

it("keeps the typed name through a restart", async () => {
  await type("Contact's name", "Dana Reyes");
  await moment();

  launch(phone);
  await tap("Give to Canal Clinic");
  await tap("Review and confirm");

  expect(await screen.findByLabelText("Contact's name")).toHaveDisplayValue("Dana Reyes");
});

it("clears the signature when another headset is scanned", async () => {
  await tap("Back");
  await scan(phone, B);
  await tap("Review and confirm");

  await screen.findByLabelText("Signature pad, empty");
  await acceptAsBorrower();

  expect((await sentHandoff()).strokes).toBeNull();
});

it("sends the name alone after Clear", async () => {
  await tap("Clear");
  await acceptAsBorrower();

  expect((await sentHandoff()).strokes).toBeNull();
});
