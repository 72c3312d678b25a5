import { SIGNATURE_BOX, type Signature } from "@baton/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "../../theme/theme";
import { PEN_WIDTH, SIGNATURE_VIEW_BOX, signaturePath } from "../../views/signature/strokes";

export function SignatureDrawing({
  strokes,
  label,
}: {
  strokes: Signature;
  label: string;
}): ReactNode {
  const palette = usePalette();

  return (
    <View accessible role="img" aria-label={label} style={styles.box}>
      <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
        <Path
          d={signaturePath(strokes)}
          fill="none"
          stroke={palette.text}
          strokeWidth={PEN_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: "100%", aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height },
});
