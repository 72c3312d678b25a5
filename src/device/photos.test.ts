import { photos } from "./photos";
import { disk, File } from "./testing/file-system";

jest.mock("expo-file-system", () => jest.requireActual("./testing/file-system"));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: () => mockContext },
}));

const ORIGINAL = "file:///cache/original.heic";

const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };
const releaseImage = jest.fn();

async function saveAsync({ format = "png", compress = 1 }) {
  disk.files.set("file:///cache/encoded", `${format} at ${compress}`);
  return { uri: "file:///cache/encoded" };
}

function keepPhoto(width = 4000, height = 3000) {
  mockContext.renderAsync.mockResolvedValue({ width, height, saveAsync, release: releaseImage });
  disk.files.set(ORIGINAL, "heic with GPS");

  return photos.keep("crack", ORIGINAL);
}

beforeEach(() => {
  disk.reset();
  jest.clearAllMocks();
});

it("leaves one fresh JPEG among the documents, and nothing in the cache", async () => {
  await keepPhoto();

  expect([...disk.files]).toEqual([["file:///documents/photos/crack.jpg", "jpeg at 0.7"]]);
});

it.each([
  ["wide", 4000, 3000, { width: 1600 }],
  ["tall", 3000, 4000, { height: 1600 }],
])("shrinks a %s photo by its long side alone", async (_, width, height, size) => {
  await keepPhoto(width, height);

  expect(mockContext.resize.mock.calls).toEqual([[size]]);
});

it("encodes a small photo afresh without enlarging it", async () => {
  await keepPhoto(800, 600);

  expect(mockContext.resize).not.toHaveBeenCalled();
  expect(disk.files.get(photos.uriOf("crack"))).toBe("jpeg at 0.7");
});

it("frees every bitmap that it made", async () => {
  await keepPhoto();

  expect(releaseImage).toHaveBeenCalledTimes(mockContext.renderAsync.mock.calls.length);
  expect(mockContext.release).toHaveBeenCalled();
});

it("keeps nothing of an image that the phone can't decode", async () => {
  mockContext.renderAsync.mockRejectedValueOnce(new Error("Could not load the image"));

  await expect(keepPhoto()).rejects.toThrow("Could not load the image");

  expect(await photos.list()).toEqual([]);
});

it("hands an upload a File named .jpg, since Expo's fetch takes no URI", async () => {
  await keepPhoto();

  expect(await photos.read("crack")).toStrictEqual(new File("file:///documents/photos/crack.jpg"));
});

it("lists a photo by its id until it is removed", async () => {
  await keepPhoto();
  expect(await photos.list()).toEqual(["crack"]);

  await photos.remove("crack");
  expect(await photos.list()).toEqual([]);
});

it("says when a photo's file is gone", async () => {
  expect(await photos.read("crack")).toBeNull();
});

it("doesn't mind removing a photo that is already gone", async () => {
  await expect(photos.remove("crack")).resolves.toBeUndefined();
});
