import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import mark from "../../../assets/mark.svg";
import { useKeyboardShown } from "../../hooks/useKeyboardShown";
import { radius, space, themedStyles } from "../../theme/theme";
import { Text } from "../ui/Text";
import { Toast } from "../ui/Toast";

export function SignInHead({ title, message }: { title: string; message: string }): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + space.xl;
  const isTyping = useKeyboardShown();

  return (
    <View style={[styles.head, { paddingTop }]}>
      <StatusBar style="light" />

      <View>
        <Toast />
        <View style={styles.brand}>
          <Image source={mark} style={styles.smallMark} />
          <Text variant="mediumNumber" ink="onDark">
            Baton
          </Text>
        </View>
      </View>

      {!isTyping && <Image source={mark} style={styles.largeMark} />}

      <View>
        <Text variant="tabTitle" ink="onDark" role="heading">
          {title}
        </Text>
        <Text ink="onDarkQuiet">{message}</Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  head: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingBottom: space.xxl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: palette.panel,
  },
  brand: { flexDirection: "row", alignItems: "center", gap: space.md },
  smallMark: { width: 40, height: 40 },
  largeMark: { width: 160, height: 160, alignSelf: "center" },
}));
