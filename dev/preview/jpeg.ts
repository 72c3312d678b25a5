// Smaller than on a phone, because a browser gives the whole preview about 5 MB of storage.
const LONG_SIDE = 1000;

/** Gives a data URI. */
export async function shrinkToJpeg(uri: string): Promise<string> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const scale = Math.min(1, LONG_SIDE / Math.max(image.width, image.height));
  const size = { width: image.width * scale, height: image.height * scale };
  const canvas = Object.assign(document.createElement("canvas"), size);
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("This browser can't draw on a canvas.");

  pen.drawImage(image, 0, 0, size.width, size.height);
  return canvas.toDataURL("image/jpeg", 0.7);
}
