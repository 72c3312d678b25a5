import { once } from "node:events";
import { createServer } from "node:net";

export async function requireFreePort(host: string, port: number, purpose: string): Promise<void> {
  const probe = createServer().listen(port, host);

  await once(probe, "listening").catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new Error(`Port ${port}, which ${purpose} needs, is busy. Stop what is using it first.`);
  });
  await once(probe.close(), "close");
}
