import { limits } from "@baton/domain";
import sharp from "sharp";
import { refused, tooLarge } from "../lib/refusal";

const THUMBNAIL_LONG_SIDE = 320;

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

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
  // Sharp would just as readily open an SVG or a TIFF.
  if (!JPEG_SIGNATURE.equals(upload.subarray(0, JPEG_SIGNATURE.length))) refuseAsNotJpeg();

  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseAsNotJpeg);
  if (header.width * header.height > limits.photoPixels) {
    throw tooLarge(`A photo can have at most ${limits.photoPixels / 1_000_000} megapixels.`);
  }

  const image = await redraw(upload, limits.photoLongSide).catch(refuseAsNotJpeg);
  return { image, thumbnail: await redraw(image, THUMBNAIL_LONG_SIDE) };
}
