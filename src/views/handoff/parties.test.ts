import { fleetOf, held } from "../../../testing/fleet";
import { A } from "../../../testing/inputs";
import { deactivatedHolders } from "./parties";

it("offers a deactivated carrier only while they hold headsets", () => {
  const formerStaff = [
    { id: "cas", displayName: "Cas" },
    { id: "bo", displayName: "Bo" },
  ];
  const fleet = fleetOf([held({ type: "staff", kind: "staff", id: "cas" }, [A])]);

  expect(deactivatedHolders({ formerStaff }, fleet)).toMatchObject([{ name: "Cas" }]);
});
