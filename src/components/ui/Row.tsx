import { formatCount } from "@baton/domain";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Action } from "../../hooks/useAction";
import type { StatusLabel } from "../../theme/labels";
import { space } from "../../theme/theme";
import { Buttons } from "./Button";
import { DetailsLine } from "./DetailsLine";
import { Icon } from "./Icon";
import { Pill } from "./Pill";
import { Tap } from "./Tap";
import { Text } from "./Text";

type Props = {
  title: string;
  mono?: boolean;
  titleVariant?: "quietRowTitle" | "boldRowTitle";
  /** Draws a line through the title. */
  isStruck?: boolean;
  subtitle?: string;
  /** Cuts a subtitle short that can be read whole after a tap. */
  maxSubtitleLines?: number;
  /** A coloured line that gives a reason. */
  remark?: StatusLabel;
  /** A tile or a thumbnail. */
  lead?: ReactNode;
  /** Makes the row a checkbox. */
  checked?: boolean;
  pill?: StatusLabel;
  /** A figure at the row's end. */
  count?: number;
  chevron?: boolean;
  onPress?: Action;
  /** A control of its own at the row's end. */
  end?: ReactNode;
  /** Small buttons under the row. */
  buttons?: ReactNode;
  /** More to show under the subtitle. */
  children?: ReactNode;
};

export function Row(props: Props): ReactNode {
  const { title, mono, subtitle, remark, lead, pill, chevron, onPress, end, buttons } = props;
  const { checked, count } = props;
  const { fontScale } = useWindowDimensions();
  // A pill that would leave the words less room than this goes under them.
  const flexBasis = title.length > LONG_TITLE ? "100%" : NARROWEST_WORDS * fontScale;

  const content = (
    <>
      {checked !== undefined && (
        <Icon name={checked ? "check-square" : "square"} ink={checked ? "accent" : "neutral"} />
      )}
      {lead}

      <View style={styles.wordsAndPill}>
        <View style={[styles.words, { flexBasis }]}>
          <Text
            variant={props.titleVariant ?? "rowTitle"}
            mono={mono}
            style={props.isStruck && styles.struck}
          >
            {title}
          </Text>
          {subtitle ? <DetailsLine text={subtitle} numberOfLines={props.maxSubtitleLines} /> : null}
          {remark?.label ? (
            <DetailsLine text={remark.label} variant="strongLabel" ink={remark.tone} />
          ) : null}
          {props.children}
        </View>
        {pill && <Pill {...pill} />}
      </View>

      {count !== undefined && <Text variant="button">{formatCount(count)}</Text>}
      {chevron && <Icon name="chevron-right" ink="neutral" />}
    </>
  );

  return (
    <View>
      <View style={styles.line}>
        {onPress ? (
          <Tap
            role={checked === undefined ? "button" : "checkbox"}
            aria-checked={checked}
            onPress={onPress}
            style={styles.main}
          >
            {content}
          </Tap>
        ) : (
          <View accessible style={styles.main}>
            {content}
          </View>
        )}
        {end && <View style={styles.end}>{end}</View>}
      </View>

      {buttons && (
        <View style={styles.buttons}>
          <Buttons>{buttons}</Buttons>
        </View>
      )}
    </View>
  );
}

export const ROW_HEIGHT = 62;

const LONG_TITLE = 48;
const NARROWEST_WORDS = 112;

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  struck: { textDecorationLine: "line-through" },
  wordsAndPill: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 1 },
  end: {
    flexDirection: "row",
    alignItems: "center",
    marginLeft: -space.md,
    paddingRight: space.sm,
  },
  buttons: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
