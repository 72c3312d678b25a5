import { limits } from "@baton/domain";
import sharp from "sharp";
import { refused, tooLarge } from "../lib/refusal";

const THUMBNAIL_LONG_SIDE = 320;

// No other format's decoder ever sees an upload.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadJpegBuffer"] });

function refuseAsNotJpeg(): never {
  throw refused("not_a_jpeg", "That file isn't a whole JPEG photo. Take the photo again.");
}

/** Sharp drops all metadata, so the picture is first turned the way that its metadata says. */
function redraw(photo: Buffer, longSide: number): Promise<Buffer> {
  return sharp(photo)
    .autoOrient()
    .resize(longSide, longSide, { fit: "inside", withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}

export async function redrawPhoto(upload: Buffer): Promise<{ image: Buffer; thumbnail: Buffer }> {
  if (upload.length === 0) refuseAsNotJpeg();

  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseAsNotJpeg);
  if (header.width * header.height > limits.photoPixels) {
    throw tooLarge(`A photo can have at most ${limits.photoPixels / 1_000_000} megapixels.`);
  }

  const image = await redraw(upload, limits.photoLongSide).catch(refuseAsNotJpeg);
  return { image, thumbnail: await redraw(image, THUMBNAIL_LONG_SIDE) };
}
