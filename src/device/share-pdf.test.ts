import { shareAsync } from "expo-sharing";
import { sharePdf } from "./share-pdf";
import { disk } from "./testing/file-system";

jest.mock("expo-file-system", () => jest.requireActual("./testing/file-system"));
jest.mock("expo-print", () => ({ printToFileAsync: mockPrint }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function mockPrint({ html = "" }) {
  disk.files.set("file:///cache/5f1c.pdf", html);
  return { uri: "file:///cache/5f1c.pdf" };
}

beforeEach(disk.reset);

it("shares a report under its own name", async () => {
  await sharePdf("<p>2 missing</p>", "CN-7.pdf");

  expect(shareAsync).toHaveBeenLastCalledWith(
    "file:///cache/reports/CN-7.pdf",
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

it("shares the new text when a report is shared again", async () => {
  await sharePdf("<p>2 missing</p>", "CN-7.pdf");
  await sharePdf("<p>1 missing</p>", "CN-7.pdf");

  expect([...disk.files.values()]).toEqual(["<p>1 missing</p>"]);
});
