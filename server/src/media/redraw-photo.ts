import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { limits } from "@baton/domain";
import fastq from "fastq";
import sharp from "sharp";
import { refused, tooLarge } from "../lib/refusal";

const THUMBNAIL_LONG_SIDE = 320;

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function refuseAsNotJpeg(): never {
  throw refused("not_a_jpeg", "That file isn't a whole JPEG photo. Take the photo again.");
}

/** Sharp drops all metadata, so the picture is first turned the way that its metadata says. */
function redraw(photo: string | Buffer, longSide: number): Promise<Buffer> {
  return sharp(photo)
    .autoOrient()
    .resize(longSide, longSide, { fit: "inside", withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}

function shrink(path: string): Promise<Buffer> {
  return redraw(path, limits.photoLongSide);
}

// A progressive JPEG is decoded whole, which takes 300 MB at 50 megapixels, so each queue does one
// at a time. Phones send photos already shrunk, and those don't wait behind the large ones.
const smallPhotos = fastq.promise(shrink, 1);
const largePhotos = fastq.promise(shrink, 1);

// No photo is read twice, so Sharp's cache would only hold on to that memory.
sharp.cache(false);

export async function redrawPhoto(path: string): Promise<{ image: Buffer; thumbnail: Buffer }> {
  // Sharp would just as readily open an SVG or a TIFF.
  const firstBytes = await buffer(createReadStream(path, { end: JPEG_SIGNATURE.length - 1 }));
  if (!JPEG_SIGNATURE.equals(firstBytes)) refuseAsNotJpeg();

  const header = await sharp(path, { limitInputPixels: false }).metadata().catch(refuseAsNotJpeg);
  const pixels = header.width * header.height;
  if (pixels > limits.photoPixels) {
    throw tooLarge(`A photo can have at most ${limits.photoPixels / 1_000_000} megapixels.`);
  }

  const queue = pixels <= limits.photoLongSide ** 2 ? smallPhotos : largePhotos;
  const image = await queue.push(path).catch(refuseAsNotJpeg);
  return { image, thumbnail: await redraw(image, THUMBNAIL_LONG_SIDE) };
}
