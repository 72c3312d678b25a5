import { screen } from "@testing-library/react-native";
import { launch } from "../../../testing/app";
import { startCompany } from "../../../testing/company";
import { createPhone } from "../../../testing/phone";
import { see, tap, type } from "../../../testing/user";

let company;
let phone;

beforeEach(async () => {
  company = await startCompany();
  phone = createPhone(company.url);
  launch(phone);
  await type("Work e-mail", " KIM@Example.com ");
});

it("offers another try when the server can't be reached", async () => {
  phone.setSignal(false);
  await tap("Send code");
  await see("Can't reach the server. Check your connection.");

  phone.setSignal(true);
  await tap("Try again");

  await see("We sent it to kim@example.com.");
});

async function typeAWrongCode() {
  await tap("Send code");
  await see("Enter the code");
  const code = await company.codeFor(company.keeper);
  await type("Six-digit code", code === "000000" ? "000001" : "000000");
  await screen.findByRole("alert");
}

it("empties the field after a wrong code", async () => {
  await typeAWrongCode();

  expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("");
});

it("takes a fresh code after a wrong one", async () => {
  await typeAWrongCode();

  await tap("Send a new code");
  await see("A new code is on its way.");
  await type("Six-digit code", await company.codeFor(company.keeper));

  await see("Today");
});
