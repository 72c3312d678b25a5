import { limits, tooManyHeadsets, type Serial } from "@baton/domain";
import { router } from "expo-router";
import { correctionSubject } from "../store/correction";
import { showFailure } from "../store/toast";

/** Starts a manager's correction of these headsets. */
export function openCorrection(
  serials: Serial[],

  onCorrected?: () => void,
): void {
  if (serials.length > limits.serialsPerCorrection) {
    return showFailure(new Error(tooManyHeadsets("correction", limits.serialsPerCorrection)));
  }

  correctionSubject.setState({ serials, onCorrected });
  router.push("/correct");
}
