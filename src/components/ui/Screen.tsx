import { useRef, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useScrollToFocusedField } from "../../hooks/useScrollToFocusedField";
import { GUTTER, space, themedStyles } from "../../theme/theme";

type Props = { children: ReactNode };

export function Screen({ children }: Props): ReactNode {
  return <View style={useStyles().screen}>{children}</View>;
}

/** Blocks in a column that scrolls. For many rows of one kind, use CardList. */
export function Body({ children }: Props): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  const scrollView = useRef<ScrollView>(null);
  const fieldScrolling = useScrollToFocusedField(y => scrollView.current?.scrollTo({ y }));

  return (
    <ScrollView
      {...fieldScrolling}
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, styles.blocks, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

/** Blocks that stay in place above a list. */
export function Pinned({ children }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.pinned, styles.blocks]}>{children}</View>;
}

const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.canvas },
  blocks: { gap: space.md, paddingHorizontal: GUTTER },
  body: { flexGrow: 1 },
  pinned: { paddingBottom: space.sm },
}));
