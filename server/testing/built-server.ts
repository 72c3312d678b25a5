import { execFile, spawn } from "node:child_process";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";

const SERVER_FOLDER = join(import.meta.dirname, "..");

/** With these settings the server speaks plain HTTP, to requests that have these headers. */
export const behindProxy = {
  settings: { TRUST_PROXY: "127.0.0.1" },
  headers: { "x-forwarded-proto": "https" },
};

export type BuiltServer = {
  url: string;
  pid: number | undefined;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

export async function buildServer(): Promise<void> {
  await promisify(execFile)("npm", ["run", "build"], { cwd: SERVER_FOLDER });
}

/**
 * Starts what `buildServer` made, on a free loopback port and with no settings but these.
 * If it won't start, this rejects with what it printed.
 */
export function startBuiltServer(
  settings: Record<string, string | undefined>,
): Promise<BuiltServer> {
  const child = spawn(process.execPath, ["main.js"], {
    // Away from the developer's .env.
    cwd: join(SERVER_FOLDER, "dist"),
    env: { HOST: "127.0.0.1", PORT: "0", MAIL_FROM: "baton@example.com", ...settings },
  });
  const complaint = text(child.stderr);
  const exited = new Promise<number | null>(resolve => child.once("exit", resolve));

  function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
    child.kill(signal);
    return exited;
  }

  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on("line", line => {
      const url = /Server listening at ([^"]+)/.exec(line)?.[1];
      if (url) resolve({ url, pid: child.pid, stop });
    });

    void exited.then(async code =>
      reject(new Error(`The server exited with ${code}: ${await complaint}`)),
    );
  });
}
