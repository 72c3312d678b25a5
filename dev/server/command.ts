import { parseArgs } from "node:util";

type Command = (options: { localhost: boolean; host: string }) => Promise<void>;

export function whenInterrupted(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve());
  });
}

/** Reads --localhost, and turns a failure into a sentence and an exit code. */
export async function runCommand(command: Command): Promise<void> {
  try {
    const { values } = parseArgs({ options: { localhost: { type: "boolean", default: false } } });
    await command({ ...values, host: values.localhost ? "localhost" : "0.0.0.0" });
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
