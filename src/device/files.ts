import { Mutex } from "async-mutex";
import { File } from "expo-file-system";
import { Image } from "expo-image";
import type { Device } from "./device";
import { deleteIfPresent, folders } from "./folders";

async function read(name: string): Promise<string | null> {
  const file = new File(folders.copies, name);

  return file.exists ? await file.text() : null;
}

async function write(name: string, text: string): Promise<void> {
  folders.copies.create({ idempotent: true });

  // A write can be cut short, so the file gets its real name only once it is whole.
  const unfinished = new File(folders.copies, `${name}.unfinished`);
  unfinished.write(text);
  await unfinished.move(new File(folders.copies, name), { overwrite: true });
}

async function clear(): Promise<void> {
  deleteIfPresent(folders.copies);
  deleteIfPresent(folders.reports);

  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

// A move deletes the old file first, and a read at that moment would find nothing.
const mutex = new Mutex();

export const files: Device["files"] = {
  read: name => mutex.runExclusive(() => read(name)),
  write: (name, text) => mutex.runExclusive(() => write(name, text)),
  clear: () => mutex.runExclusive(clear),
};
