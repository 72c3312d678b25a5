import { limits, tooManyHeadsets, type CorrectionKind, type Serial } from "@baton/domain";
import { router } from "expo-router";
import { correctionSubject } from "../store/correction";
import { showFailure } from "../store/toast";

/** Starts a manager's correction of these headsets. Without a kind, it first asks which. */
export function openCorrection(
  serials: Serial[],
  kind: CorrectionKind | null = null,
  onCorrected?: () => void,
): void {
  if (serials.length > limits.serialsPerCorrection) {
    return showFailure(new Error(tooManyHeadsets("correction", limits.serialsPerCorrection)));
  }

  correctionSubject.setState({ serials, kind, onCorrected });
  router.push("/correct");
}
