import { openURL } from "expo-linking";
import { call } from "./call";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

it.each([
  ["015 555 0142", "tel:0155550142"],
  ["(015) 555-0142", "tel:0155550142"],
  ["+31 (0)15 555 0142", "tel:+31155550142"],
  ["015 555 0142 ext. 12", "tel:0155550142"],
  ["015 555 0142 / 015 555 0199", "tel:0155550142"],
  ["015/555 0142", "tel:0155550142"],
])("dials %s", async (typed, link) => {
  await call(typed);

  expect(openURL).toHaveBeenLastCalledWith(link);
});

it("gives the number on a device that can't call", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error("No activity found"));

  await expect(call("015 555 0142")).rejects.toThrow("The number is 015 555 0142.");
});
