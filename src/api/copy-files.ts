import type { Device } from "../device/device";
import { CACHE_FORMAT } from "./cache";

export type FileContext = { files: Device["files"]; userId: string; ended: AbortSignal };

export type CopyFile<Value> = {
  read: () => Promise<Value | undefined>;
  /** Does nothing if the file holds that very object already. */
  write: (value: Value) => Promise<void>;
};

export function copyFile<Value>(context: FileContext, name: string): CopyFile<Value> {
  const { files, userId, ended } = context;
  const fileName = `${name}-${CACHE_FORMAT}-${userId}.json`;
  let onDisk: Value | undefined;

  return {
    async read() {
      const text = await files.read(fileName);
      onDisk = text === null ? undefined : (JSON.parse(text) as Value);
      return onDisk;
    },

    async write(value) {
      // After sign-out, a write would put back what that has just cleared.
      if (value === onDisk || ended.aborted) return;

      await files.write(fileName, JSON.stringify(value));
      onDisk = value;
    },
  };
}
