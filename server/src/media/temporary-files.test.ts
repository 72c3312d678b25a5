import { mkdtemp, readdir, rm } from "node:fs/promises";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { beforeEach, expect, it, vi } from "vitest";
import { onPostgres } from "../../testing/stores";

const START_OF_A_FORM =
  '--part\r\ncontent-disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\nfirst bytes of it';

const photo = await sharp({ create: { width: 40, height: 30, channels: 3, background: "grey" } })
  .jpeg()
  .toBuffer();

let folder: string;

const filesInFolder = () => expect.poll(() => readdir(folder), { timeout: 10_000 });

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), "baton-test-"));
  vi.stubEnv("TMPDIR", folder);

  return async () => {
    vi.unstubAllEnvs();
    await rm(folder, { recursive: true, force: true });
  };
});

onPostgres(() => {
  it("leaves no file behind after an upload", async ({ keeper }) => {
    expect((await keeper.upload(photo)).status).toBe(200);

    await filesInFolder().toEqual([]);
  });

  it("leaves no file behind when the signal goes in mid-upload", async ({ app, keeper }) => {
    const url = await app.listen({ host: "127.0.0.1", port: 0 });
    const upload = request(`${url}/media`, {
      method: "POST",
      headers: {
        authorization: `Bearer ${keeper.token}`,
        "content-type": "multipart/form-data; boundary=part",
      },
    });
    upload.on("error", () => undefined).write(START_OF_A_FORM);
    await filesInFolder().toHaveLength(1);

    upload.destroy();

    await filesInFolder().toEqual([]);
  });

  it("has the phone try again when it can't write the file", async ({ keeper }) => {
    await rm(folder, { recursive: true });

    expect((await keeper.upload(photo)).status).toBe(500);
  });
});
