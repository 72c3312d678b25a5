import { randomUUID } from "node:crypto";
import { open, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Writable } from "node:stream";
import { finished } from "node:stream/promises";

const reasons: Record<string, string> = {
  ENOENT: "its folder doesn't exist",
  ENOTDIR: "its folder doesn't exist",
  EISDIR: "it is a folder",
  EACCES: "you may not write there",
  ENOSPC: "the disk is full",
};

/** Writes beside the file first, so that a failure leaves an earlier one as it was. */
export async function replaceFile<Result>(
  file: string,
  write: (stream: Writable) => Promise<Result>,
): Promise<Result> {
  function explain(cause: NodeJS.ErrnoException): never {
    const reason = reasons[cause.code ?? ""] ?? cause.message;
    throw new Error(`${file} can't be written: ${reason}.`, { cause });
  }

  const unfinished = join(dirname(file), `${randomUUID()}.part`);
  const stream = (await open(unfinished, "wx").catch(explain)).createWriteStream();

  try {
    const [, result] = await Promise.all([finished(stream).catch(explain), write(stream)]);
    await rename(unfinished, file).catch(explain);
    return result;
  } finally {
    stream.destroy();
    await rm(unfinished, { force: true });
  }
}
