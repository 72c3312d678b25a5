import { limits } from "@baton/domain";
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";

const QUALITY = 0.7;

async function shrinkToLimit(context: ImageManipulatorContext): Promise<void> {
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();

  // Resizing would enlarge a small image, and stretch one that is given both sides.
  const longSide = limits.photoLongSide;
  if (Math.max(width, height) <= longSide) return;

  context.resize(width > height ? { width: longSide } : { height: longSide });
}

async function save(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })
    .finally(() => image.release());

  return saved.uri;
}

/**
 * Gives the URI of a new file in the cache. A small image is encoded afresh too, because a
 * gallery's ".jpeg" can hold HEIC, and its metadata can say where it was taken.
 */
export async function encodeSmallJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);

  try {
    await shrinkToLimit(context);
    return await save(context);
  } finally {
    context.release();
  }
}
