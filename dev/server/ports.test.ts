import { once } from "node:events";
import { createServer } from "node:net";
import { expect, it, onTestFinished } from "vitest";
import { requireFreePort } from "./ports";

it("says in a sentence that a port is busy", async () => {
  const occupant = createServer().listen(0, "127.0.0.1");
  onTestFinished(() => occupant.close());
  await once(occupant, "listening");
  const { port } = occupant.address();

  await expect(requireFreePort("127.0.0.1", port, "Metro")).rejects.toThrow(
    `Port ${port}, which Metro needs, is busy.`,
  );
});
