import { useKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Barcode, Zoom } from "../../device/device";
import type { Action } from "../../hooks/useAction";
import { useCameraPermission } from "../../hooks/useCameraPermission";
import { useIsShortOfRoom } from "../../hooks/useIsShortOfRoom";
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

const NEXT_ZOOM: Record<Zoom, Zoom> = { none: "medium", medium: "close", close: "none" };

type Props = {
  outcome: ScanOutcome | null;
  onScan: (text: string) => void;
  onUndo?: Action;
};

export function Viewfinder({ outcome, onScan, onUndo }: Props): ReactNode {
  const { Scanner } = useServices().device.camera;
  const camera = useCameraPermission();
  const [gate] = useState(createLabelGate);
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState<Zoom>("none");
  // On Android a second camera view stops the first for good, so a covered screen unmounts its own.
  const isFocused = useIsFocused();
  const isTyping = useKeyboardShown();
  const isShortOfRoom = useIsShortOfRoom();
  const isUsable = camera.status === "usable";
  const isZoomedIn = zoom === "close";

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function onBarcode({ text, mayMisread }: Barcode): void {
    // Scanning pauses under a question, since the user isn't aiming the camera then.
    if (isQuestionOpen()) return gate.keepInView(text, Date.now());

    // A listed serial is read twice too: serials run in sequence, so a misread is often listed.
    const readsNeeded = mayMisread ? 2 : 1;
    if (gate.passes(text, readsNeeded, Date.now())) onScan(text);
  }

  return (
    <View style={styles.card}>
      <View style={StyleSheet.absoluteFill}>
        {isUsable && isFocused && !isTyping && (
          <Scanner
            torch={torch}
            zoom={zoom}
            onBarcode={onBarcode}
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
                  look={zoom === "none" ? "overlay" : "lit"}
                  label={isZoomedIn ? "Zoom out" : "Zoom in"}
                  onPress={() => setZoom(NEXT_ZOOM[zoom])}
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
