import { keychain } from "./keychain";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock",

  async setItemAsync(key: string, token: string, { keychainAccessible = "when unlocked" } = {}) {
    mockPhone.items.set(key, { token, keychainAccessible });
  },
  async getItemAsync(key: string) {
    const item = mockPhone.items.get(key);
    if (mockPhone.refuses.includes(item?.keychainAccessible)) throw new Error("Keychain is locked");
    return item?.token ?? null;
  },
  deleteItemAsync: async (key: string) => mockPhone.items.delete(key),
}));

const mockPhone = { items: new Map(), refuses: [] as string[] };

beforeEach(async () => {
  mockPhone.refuses = [];
  await keychain.write("token-1");
});

it("gives the token to a background flush on a locked phone", async () => {
  mockPhone.refuses = ["when unlocked"];

  expect(await keychain.read()).toBe("token-1");
});

it("doesn't look signed out on a phone that restarted and is still locked", async () => {
  mockPhone.refuses = ["when unlocked", "after first unlock"];

  await expect(keychain.read()).rejects.toThrow("Keychain is locked");
});

it("has no token after sign-out", async () => {
  await keychain.remove();

  expect(await keychain.read()).toBeNull();
});
