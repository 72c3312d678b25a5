import { createTypedEntry } from "./typed-entry";

let entry;

beforeEach(() => {
  entry = createTypedEntry();
});

function typeKeys(text, alreadyInField = "") {
  for (let length = 1; length <= text.length; length++)
    entry.changed(alreadyInField + text.slice(0, length));
  return entry.submitted(alreadyInField + text);
}

it("ignores an Enter in an empty field", () => {
  expect(entry.submitted(" ")).toBeNull();
});

it("ignores an Enter that is reported twice", () => {
  typeKeys("VR2K000001");

  expect(entry.submitted("VR2K000001")).toBeNull();
});

it("passes on a serial that really is typed again", () => {
  typeKeys("VR2K000001");

  expect(typeKeys("VR2K000001")).toBe("VR2K000001");
});

it("drops the earlier scans when the field was not cleared in time", () => {
  typeKeys("VR2K000001");

  expect(typeKeys("VR2K000002", "VR2K000001")).toBe("VR2K000002");
  expect(typeKeys("VR2K000003", "VR2K000001VR2K000002")).toBe("VR2K000003");
});

it("keeps a serial whole that merely begins with the previous one", () => {
  typeKeys("451278");

  expect(typeKeys("451278000123")).toBe("451278000123");
});

it("drops the earlier scan when the next arrives all at once behind it", () => {
  typeKeys("VR2K000001");

  entry.changed("VR2K000001VR2K000002");

  expect(entry.submitted("VR2K000001VR2K000002")).toBe("VR2K000002");
});
