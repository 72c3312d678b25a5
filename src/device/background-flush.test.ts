import { defineBackgroundFlush, registerBackgroundFlush } from "./background-flush";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  BackgroundTaskStatus: { Available: "available" },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

const { defineTask } = jest.requireMock("expo-task-manager");
const system = jest.requireMock("expo-background-task");

const flush = jest.fn();
defineBackgroundFlush(flush);
const [taskName, runTask] = defineTask.mock.lastCall;

beforeEach(() => jest.clearAllMocks());

it("flushes when the system wakes the app", async () => {
  expect(await runTask()).toBe("success");
  expect(flush).toHaveBeenCalledTimes(1);
});

it("tells the system of a flush that failed", async () => {
  flush.mockRejectedValueOnce(new Error("Keychain is locked"));

  expect(await runTask()).toBe("failed");
});

it("asks to run every 15 minutes", async () => {
  system.getStatusAsync.mockResolvedValue("available");

  await registerBackgroundFlush();

  expect(system.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it("doesn't register where background work is restricted", async () => {
  system.getStatusAsync.mockResolvedValue("restricted");

  await registerBackgroundFlush();

  expect(system.registerTaskAsync).not.toHaveBeenCalled();
});
