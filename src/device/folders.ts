import { Directory, Paths } from "expo-file-system";

// The system may empty the cache, so whatever is needed without signal is among the documents.
// plugins/without-ios-backup.ts keeps those out of backups.
export const folders = {
  photos: new Directory(Paths.document, "photos"),
  copies: new Directory(Paths.document, "copies"),
  reports: new Directory(Paths.cache, "reports"),
};

/** Deleting what isn't there would throw. */
export function deleteIfPresent(entry: Pick<Directory, "exists" | "delete">): void {
  if (entry.exists) entry.delete();
}
