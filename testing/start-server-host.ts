import { fork } from "node:child_process";
import { join } from "node:path";

export default async function startServerHost() {
  const host = fork(join(__dirname, "server-host/main.ts"), { execArgv: ["--import", "tsx"] });

  process.env.SERVER_HOST_URL = await new Promise<string>((resolve, reject) => {
    host.once("message", resolve);
    host.once("exit", () =>
      reject(new Error("The test server didn't start. The reason is above.")),
    );
  });

  // The host cleans up and stops by itself when this process ends.
  host.unref();
  host.channel?.unref();
}
