import { JetBrainsMono_500Medium } from "@expo-google-fonts/jetbrains-mono/500Medium";
import { Manrope_400Regular } from "@expo-google-fonts/manrope/400Regular";
import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_600SemiBold } from "@expo-google-fonts/manrope/600SemiBold";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { Manrope_800ExtraBold } from "@expo-google-fonts/manrope/800ExtraBold";
import { StyleSheet, type TextStyle } from "react-native";

export const fonts = {
  JetBrainsMono_500Medium,
  Manrope_400Regular,
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  Manrope_800ExtraBold,
};

function face(fontFamily: keyof typeof fonts, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

// Digits of equal width keep a changing count from shifting the text beside it.
const tabular: TextStyle = { fontVariant: ["tabular-nums"] };

export const type = StyleSheet.create({
  bigNumber: face("Manrope_800ExtraBold", 33, 41),
  tabTitle: { ...face("Manrope_800ExtraBold", 28, 36), ...tabular },
  mediumNumber: face("Manrope_800ExtraBold", 22, 28),
  title: face("Manrope_700Bold", 20, 26),
  heading: face("Manrope_700Bold", 17, 23),
  button: face("Manrope_700Bold", 16, 22),
  input: face("Manrope_500Medium", 16, 22),
  rowTitle: face("Manrope_600SemiBold", 15, 21),
  quietRowTitle: face("Manrope_500Medium", 15, 21),
  boldRowTitle: face("Manrope_800ExtraBold", 15, 21),
  body: face("Manrope_400Regular", 14, 20),
  label: face("Manrope_500Medium", 13, 18),
  strongLabel: face("Manrope_600SemiBold", 13, 18),
  pill: face("Manrope_600SemiBold", 12, 16),
  tab: face("Manrope_500Medium", 11, 14),
});

/** For serials and tracking numbers, so that 0 and O differ. */
export const monospace: TextStyle = { fontFamily: "JetBrainsMono_500Medium" };
