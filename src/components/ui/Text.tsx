import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { fixed, usePalette, type Tone } from "../../theme/theme";
import { monospace, type } from "../../theme/type";

export type Ink = Tone | "text" | "action" | "onAction" | "onDark" | "onDarkQuiet";

export function useInk(ink: Ink): string {
  return { ...usePalette(), ...fixed }[ink];
}

type Props = TextProps & { variant?: keyof typeof type; ink?: Ink; mono?: boolean };

export function Text({ variant = "body", ink = "text", mono, style, ...rest }: Props): ReactNode {
  const color = useInk(ink);

  return <NativeText {...rest} style={[type[variant], mono && monospace, { color }, style]} />;
}
