import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { closeScreen } from "../../hooks/close-screen";
import { useStepBack } from "../../hooks/useStepBack";
import type { StatusLabel } from "../../theme/labels";
import { GUTTER, space } from "../../theme/theme";
import { DetailsLine } from "./DetailsLine";
import { IconButton } from "./IconButton";
import { Pill } from "./Pill";
import { Text } from "./Text";
import { Toast } from "./Toast";

type Props = {
  title: string;
  subtitle?: string;
  mono?: "title" | "subtitle";
  /** Goes one step back within a flow, for Android's back button too. Without it, back leaves. */
  onBack?: () => void;
  isModal?: boolean;
  maxTitleLines?: number;
  maxSubtitleLines?: number;
  pill?: StatusLabel;
  children?: ReactNode;
};

export function Header(props: Props): ReactNode {
  const { title, subtitle, mono, onBack, isModal, pill, children } = props;
  const { maxTitleLines = 2, maxSubtitleLines = 2 } = props;
  useStepBack(onBack);

  return (
    <>
      <View style={styles.header}>
        <IconButton
          look="bare"
          icon={isModal ? "x" : "arrow-left"}
          label={isModal ? "Close" : "Back"}
          onPress={onBack ?? closeScreen}
        />

        <View accessible role="heading" style={styles.words}>
          <Text
            variant={subtitle ? "heading" : "title"}
            mono={mono === "title"}
            numberOfLines={maxTitleLines}
          >
            {title}
          </Text>
          {subtitle ? (
            <DetailsLine
              text={subtitle}
              mono={mono === "subtitle"}
              numberOfLines={maxSubtitleLines}
            />
          ) : null}
        </View>

        {pill && (
          <View style={styles.pill}>
            <Pill {...pill} />
          </View>
        )}
        {children}
      </View>
      <Toast />
    </>
  );
}

export function TabHeader({ title, children }: Pick<Props, "title" | "children">): ReactNode {
  return (
    <>
      <View style={[styles.header, styles.tabHeader]}>
        <Text variant="tabTitle" role="heading" style={styles.words}>
          {title}
        </Text>
        {children}
      </View>
      <Toast />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingLeft: space.xs,
    paddingRight: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  tabHeader: { paddingLeft: GUTTER },
  pill: { marginRight: space.xs },
  words: { flex: 1, paddingRight: space.sm },
});
