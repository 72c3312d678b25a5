import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from "expo-image-picker";
import type { Device } from "./device";

function urisOf(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map(asset => asset.uri);
}

export const gallery: Device["gallery"] = {
  async pick(limit) {
    // To the picker, a limit of 0 means no limit.
    if (limit < 1) return [];

    const result = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });

    // The pickers of older Android versions ignore the limit.
    return urisOf(result).slice(0, limit);
  },

  async recoverPicks() {
    const result = await getPendingResultAsync();

    return result && "canceled" in result ? urisOf(result) : [];
  },
};
