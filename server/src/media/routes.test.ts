import { randomUUID } from "node:crypto";
import { limits, thumbnailUrl } from "@baton/domain";
import sharp from "sharp";
import { expect, it } from "vitest";
import type { Caller } from "../../testing/caller";
import { picture } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

async function download(caller: Caller, url: string) {
  return sharp((await caller.inject({ url })).rawPayload).metadata();
}

onBothStores(() => {
  it("gives a sideways photo back upright and without its GPS metadata", async ({ keeper }) => {
    const sideways = await picture(80, 60)
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 55/1 0/1" } })
      .withMetadata({ orientation: 6 })
      .toBuffer();

    const { width, height, exif } = await download(
      keeper,
      (await keeper.upload(sideways)).body.url,
    );

    expect({ width, height, exif }).toEqual({ width: 60, height: 80, exif: undefined });
  });

  it("keeps a large photo at 1600 px, with a thumbnail", async ({ keeper }) => {
    const { body } = await keeper.upload(await picture(2400, 1200).toBuffer());

    expect(await download(keeper, body.url)).toMatchObject({ format: "jpeg", width: 1600 });
    expect(await download(keeper, thumbnailUrl(body.url))).toMatchObject({
      format: "jpeg",
      width: 320,
    });
  });

  it("serves a photo only with the token in the header", async ({ keeper, signedOut }) => {
    const { body } = await keeper.upload(await picture().toBuffer());

    expect((await signedOut.get(`${body.url}?token=${keeper.token}`)).status).toBe(401);
  });

  it("answers a repeated upload from its record, before looking at the file", async ({
    keeper,
  }) => {
    const clientId = randomUUID();
    await keeper.upload(await picture().toBuffer(), clientId);

    expect((await keeper.upload(Buffer.from("garbled"), clientId)).body).toEqual({
      url: `/media/${clientId}`,
    });
  });

  it("refuses anything but a whole JPEG", async ({ keeper }) => {
    const jpeg = await picture(800, 600).toBuffer();
    const files = [
      await picture().png().toBuffer(),
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      jpeg.subarray(0, jpeg.length / 2),
      Buffer.alloc(0),
    ];

    const replies = await Promise.all(files.map(file => keeper.upload(file)));

    expect(replies.map(reply => reply.body.code)).toEqual(files.map(() => "not_a_jpeg"));
  });

  it("names the limit of 10 MB", async ({ keeper }) => {
    expect(await keeper.upload(Buffer.alloc(limits.photoBytes + 1))).toMatchObject({
      status: 413,
      body: { message: "A photo can be at most 10 MB." },
    });
  });

  it("names the limit of 50 megapixels", async ({ keeper }) => {
    expect(await keeper.upload(await picture(10_000, 5_001).toBuffer())).toMatchObject({
      status: 413,
      body: { message: "A photo can have at most 50 megapixels." },
    });
  });

  it("refuses a form without a proper clientId", async ({ keeper }) => {
    expect((await keeper.upload(await picture().toBuffer(), "photo-1")).status).toBe(400);
  });

  it("refuses a form that breaks off", async ({ keeper }) => {
    const response = await keeper.inject({
      method: "POST",
      url: "/media",
      headers: { "content-type": "multipart/form-data; boundary=edge" },
      payload:
        '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nhalf',
    });

    expect(response.statusCode).toBe(400);
  });
});
