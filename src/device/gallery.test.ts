import { gallery } from "./gallery";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = jest.requireMock("expo-image-picker");

const picked = (...uris: string[]) => ({ canceled: false, assets: uris.map(uri => ({ uri })) });
const cancelled = { canceled: true, assets: null };

beforeEach(() => jest.clearAllMocks());

it("gives no more photos than there is room for, even when the picker does", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(picked("a.jpg", "b.heic", "c.jpg"));

  expect(await gallery.pick(2)).toEqual(["a.jpg", "b.heic"]);
});

it("doesn't open when there is no room", async () => {
  expect(await gallery.pick(0)).toEqual([]);
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

it("gives nothing when the user cancels", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(cancelled);

  expect(await gallery.pick(4)).toEqual([]);
});

it("recovers what was picked while Android had destroyed the app", async () => {
  picker.getPendingResultAsync.mockResolvedValue(picked("a.jpg"));

  expect(await gallery.recoverPicks()).toEqual(["a.jpg"]);
});

it.each([
  ["no pick", null],
  ["a cancelled pick", cancelled],
  ["a failed pick", { code: "ERR_READ", message: "Can't read the file" }],
])("recovers nothing after %s", async (_, pending) => {
  picker.getPendingResultAsync.mockResolvedValue(pending);

  expect(await gallery.recoverPicks()).toEqual([]);
});
