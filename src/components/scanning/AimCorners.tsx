import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

const CORNERS = [
  "M2 26V12A10 10 0 0 1 12 2H26",
  "M174 2H188A10 10 0 0 1 198 12V26",
  "M198 62V76A10 10 0 0 1 188 86H174",
  "M26 86H12A10 10 0 0 1 2 76V62",
].join("");

export function AimCorners({ color }: { color: string }): ReactNode {
  return (
    <Svg width={200} height={88} pointerEvents="none">
      <Path d={CORNERS} stroke={color} strokeWidth={3} strokeLinecap="round" fill="none" />
    </Svg>
  );
}
