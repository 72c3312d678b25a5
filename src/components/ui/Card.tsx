import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { radius, space, themedStyles } from "../../theme/theme";

/** Rows that share one card, with a line between each two. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.surface, styles.top, styles.bottom, styles.lifted]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

type SliceProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's share of a card, for a list that draws only the rows in view. */
export function CardSlice({ isFirst, isLast, children }: SliceProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.surface, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  surface: {
    backgroundColor: palette.card,
    borderColor: palette.cardOutline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    boxShadow: `0 12px 14px -6px ${palette.cardShadow}`,
  },
  lifted: { boxShadow: `0 6px 18px ${palette.cardShadow}` },
  divider: { height: 1, marginLeft: space.lg, backgroundColor: palette.divider },
}));
