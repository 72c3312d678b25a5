import { Image } from "expo-image";
import { files } from "./files";
import { disk } from "./testing/file-system";

jest.mock("expo-file-system", () => jest.requireActual("./testing/file-system"));
jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

beforeEach(() => {
  disk.reset();
  jest.clearAllMocks();
});

it("has no copy on a new phone", async () => {
  expect(await files.read("fleet")).toBeNull();
});

it("replaces a copy with a newer one", async () => {
  await files.write("fleet", "Monday");
  await files.write("fleet", "Tuesday");

  expect(await files.read("fleet")).toBe("Tuesday");
});

it("keeps the old copy whole when a write is cut short", async () => {
  await files.write("fleet", "Monday");
  disk.isFull = true;

  await expect(files.write("fleet", "Tuesday")).rejects.toThrow("No space left");

  expect(await files.read("fleet")).toBe("Monday");
});

it("never finds a copy missing while it is being replaced", async () => {
  await files.write("fleet", "Monday");

  const [, text] = await Promise.all([files.write("fleet", "Tuesday"), files.read("fleet")]);

  expect(text).toBe("Tuesday");
});

describe("at sign-out", () => {
  it("removes copies and shared reports, and leaves unsent photos", async () => {
    await files.write("fleet", "Monday");
    disk.folders.add("file:///cache/reports").add("file:///documents/photos");
    disk.files.set("file:///cache/reports/CN-7.pdf", "report");
    disk.files.set("file:///documents/photos/crack.jpg", "photo");

    await files.clear();

    expect([...disk.files.values()]).toEqual(["photo"]);
  });

  it("removes a copy that was still being written", async () => {
    await Promise.all([files.write("fleet", "Monday"), files.clear()]);

    expect(disk.files.size).toBe(0);
  });

  it("forgets the photos that the user viewed", async () => {
    await files.clear();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
