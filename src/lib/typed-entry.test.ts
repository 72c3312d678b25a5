import { createTypedEntry } from "./typed-entry";

let entry;

beforeEach(() => {
  entry = createTypedEntry();
});

function typeKeys(text, alreadyInField = "") {
  for (let length = 1; length <= text.length; length++)
    entry.changed(alreadyInField + text.slice(0, length));
  return entry.end();
}

it("ignores an Enter in an empty field", () => {
  expect(typeKeys(" ")).toEqual([]);
});

it("ignores an Enter that is reported twice", () => {
  typeKeys("VR2K000001");

  expect(entry.end()).toEqual([]);
});

it("passes on a serial that really is typed again", () => {
  typeKeys("VR2K000001");

  expect(typeKeys("VR2K000001")).toEqual(["VR2K000001"]);
});

it("drops the earlier scans when the field was not cleared in time", () => {
  typeKeys("VR2K000001");

  expect(typeKeys("VR2K000002", "VR2K000001")).toEqual(["VR2K000002"]);
  expect(typeKeys("VR2K000003", "VR2K000001VR2K000002")).toEqual(["VR2K000003"]);
});

it("keeps a serial whole that merely begins with the previous one", () => {
  typeKeys("451278");

  expect(typeKeys("451278000123")).toEqual(["451278000123"]);
});

it("drops the earlier scan when the next arrives all at once behind it", () => {
  typeKeys("VR2K000001");

  entry.changed("VR2K000001VR2K000002");

  expect(entry.end()).toEqual(["VR2K000002"]);
});

it("parts scans that arrive at once with Tabs between them", () => {
  entry.changed("VR2K000001\tVR2K000002\t");

  expect(entry.end()).toEqual(["VR2K000001", "VR2K000002"]);
});
