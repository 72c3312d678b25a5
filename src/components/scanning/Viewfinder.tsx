import { readLabel, type LabelContext } from "@baton/domain";
import { useKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Barcode } from "../../device/device";
import type { Action } from "../../hooks/useAction";
import { useCameraPermission } from "../../hooks/useCameraPermission";
import { useKeyboardShown } from "../../hooks/useKeyboardShown";
import { useServices } from "../../hooks/useServices";
import { createLabelGate } from "../../lib/label-gate";
import { isQuestionOpen } from "../../store/question";
import { fixed, radius, space } from "../../theme/theme";
import type { ScanOutcome } from "../../views/scanning/outcome";
import { IconButton } from "../ui/IconButton";
import { AimCorners } from "./AimCorners";
import { CameraError } from "./CameraError";
import { OutcomeLine, outcomeLooks } from "./OutcomeLine";

// The same value magnifies differently on each phone, so the steps have no "2x" names.
const ZOOM_STEPS = [0, 0.12, 0.25];

const ROOMY_HEIGHT = 720;

function readsNeeded({ text, mayMisread }: Barcode, labels: LabelContext): number {
  // While the user reads a question, the camera points anywhere.
  if (isQuestionOpen()) return Infinity;
  if (!mayMisread) return 1;

  const reading = readLabel(text, labels);
  if (reading.kind !== "serial") return 2;

  return labels.listed?.has(reading.serial) || labels.isKnown(reading.serial) ? 1 : 2;
}

type Props = {
  labels: LabelContext;
  outcome: ScanOutcome | null;
  onScan: (text: string) => void;
  onUndo?: Action;
};

export function Viewfinder({ labels, outcome, onScan, onUndo }: Props): ReactNode {
  const { Scanner } = useServices().device.camera;
  const camera = useCameraPermission();
  const [passes] = useState(createLabelGate);
  const [torch, setTorch] = useState(false);
  const [zoomStep, setZoomStep] = useState(0);
  // On Android a second camera view stops the first for good, so a covered screen gives its up.
  const isFocused = useIsFocused();
  const isTyping = useKeyboardShown();
  const { height, fontScale } = useWindowDimensions();
  const isShortOfRoom = height / fontScale < ROOMY_HEIGHT;
  const isUsable = camera.status === "usable";
  const isZoomedIn = zoomStep === ZOOM_STEPS.length - 1;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function see(barcode: Barcode): void {
    if (passes(barcode.text, readsNeeded(barcode, labels), Date.now())) onScan(barcode.text);
  }

  return (
    <View style={styles.card}>
      <View style={StyleSheet.absoluteFill}>
        {isUsable && isFocused && !isTyping && (
          <Scanner
            torch={torch}
            zoom={ZOOM_STEPS[zoomStep] ?? 0}
            onBarcode={see}
            onFailure={camera.reportFailure}
          />
        )}
      </View>

      {!isTyping && (
        <View style={[styles.window, isShortOfRoom && styles.lowWindow]}>
          <CameraError camera={camera} instead="You can type serials below." />

          {isUsable && (
            <>
              <AimCorners color={outcome ? outcomeLooks[outcome.kind].color : fixed.onDark} />
              <View style={styles.controls}>
                <IconButton
                  icon="zap"
                  look={torch ? "lit" : "overlay"}
                  label={torch ? "Turn torch off" : "Turn torch on"}
                  onPress={() => setTorch(!torch)}
                />
                <IconButton
                  icon={isZoomedIn ? "zoom-out" : "zoom-in"}
                  look={zoomStep > 0 ? "lit" : "overlay"}
                  label={isZoomedIn ? "Zoom out" : "Zoom in"}
                  onPress={() => setZoomStep(isZoomedIn ? 0 : zoomStep + 1)}
                />
              </View>
            </>
          )}
        </View>
      )}

      <OutcomeLine
        outcome={outcome}
        onUndo={onUndo}
        hint={
          isUsable && !isTyping
            ? "Point at a serial barcode. Move back if it blurs."
            : "Type a serial and press Enter."
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", borderRadius: radius.card, backgroundColor: fixed.camera },
  window: {
    minHeight: 142,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  lowWindow: { minHeight: 100 },
  controls: { position: "absolute", top: space.xs, right: space.xs },
});
