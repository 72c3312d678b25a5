import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";

// Registering a name again changes nothing, so a new interval needs a new name.
const TASK = "flush-outbox";
const INTERVAL_MINUTES = 15;

/** Call this while the bundle loads: the system unregisters a task that it finds undefined. */
export function defineBackgroundFlush(flush: () => Promise<void>): void {
  defineTask(TASK, async () => {
    try {
      await flush();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}

/** Does nothing where background work is restricted, as in Expo Go and the iOS simulator. */
export async function registerBackgroundFlush(): Promise<void> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;

  await registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
