import { SIGNATURE_BOX, type Signature } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createStore, useStore } from "zustand";
import { space, TOUCH_TARGET } from "../../theme/theme";
import { extendStroke, isFull, startStroke, toSignaturePoint } from "../../views/signature/strokes";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { SignatureDrawing } from "./SignatureDrawing";

type Props = {
  initial: Signature;
  disabled: boolean;
  /** Called when the finger lifts, and with no strokes after Clear. */
  onChange: (strokes: Signature) => void;
};

export function SignaturePad({ initial, disabled, onChange }: Props): ReactNode {
  // A store rather than state, since a stroke can end before its last points have been rendered.
  const [drawing] = useState(() => createStore(() => ({ strokes: initial })));
  const { strokes } = useStore(drawing);
  const [width, setWidth] = useState<number>(SIGNATURE_BOX.width);

  function draw(step: typeof startStroke, touch: { x: number; y: number }): void {
    drawing.setState(old => ({ strokes: step(old.strokes, toSignaturePoint(touch, width)) }));
  }

  function clear(): void {
    drawing.setState({ strokes: [] });
    onChange([]);
  }

  const pen = Gesture.Pan()
    .withTestId("signature")
    .runOnJS(true)
    .enabled(!disabled)
    // It takes the touch at once, before the screen around it can start to scroll.
    .minDistance(0)
    .maxPointers(1)
    .onBegin(touch => draw(startStroke, touch))
    .onUpdate(touch => draw(extendStroke, touch))
    .onFinalize(() => onChange(drawing.getState().strokes));

  return (
    <Card>
      <View>
        <View style={styles.top}>
          <Text ink="neutral" style={styles.label}>
            {isFull(strokes) ? "The signature can't be any longer" : "Signature (optional)"}
          </Text>
          {strokes.length > 0 && (
            <View>
              <Button small look="link" label="Clear" disabled={disabled} onPress={clear} />
            </View>
          )}
        </View>

        <GestureDetector gesture={pen}>
          <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
            <SignatureDrawing
              strokes={strokes}
              label={strokes.length > 0 ? "Signature pad, signed" : "Signature pad, empty"}
            />
          </View>
        </GestureDetector>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Tall enough for Clear, so that the pad doesn't move under the finger when that appears.
  top: { flexDirection: "row", alignItems: "center", minHeight: TOUCH_TARGET + space.xs },
  label: { flex: 1, paddingLeft: space.lg },
});
