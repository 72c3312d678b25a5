import { File } from "expo-file-system";
import type { Device } from "./device";
import { deleteIfPresent, folders } from "./folders";
import { encodeSmallJpeg } from "./small-jpeg";

// An upload takes its content type from the file's name.
const EXTENSION = ".jpg";

function fileOf(id: string): File {
  return new File(folders.photos, id + EXTENSION);
}

function keptIds(): string[] {
  if (!folders.photos.exists) return [];

  return folders.photos.list().map(file => file.name.replace(EXTENSION, ""));
}

/** The file system answers or throws at once, where callers expect a promise or a rejection. */
function promised<Result>(work: () => Result): Promise<Result> {
  return Promise.resolve().then(work);
}

export const photos: Device["photos"] = {
  async keep(id, temporaryUri) {
    const jpeg = new File(await encodeSmallJpeg(temporaryUri));

    folders.photos.create({ idempotent: true });
    await jpeg.move(fileOf(id));

    deleteIfPresent(new File(temporaryUri));
  },

  uriOf: id => fileOf(id).uri,
  read: id => promised(() => (fileOf(id).exists ? fileOf(id) : null)),
  list: () => promised(keptIds),
  remove: id => promised(() => deleteIfPresent(fileOf(id))),
};
