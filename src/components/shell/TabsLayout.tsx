import Ionicons from "@expo/vector-icons/Ionicons";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKeyboardShown } from "../../hooks/useKeyboardShown";
import { useUser } from "../../hooks/useWorkspace";
import { radius, space, themedStyles, tint } from "../../theme/theme";
import { Tap } from "../ui/Tap";
import { Text, useInk } from "../ui/Text";
import { tabs, type Tab } from "./tabs";

export function TabsLayout(): ReactNode {
  const styles = useStyles();
  const { role } = useUser();
  const paddingBottom = useSafeAreaInsets().bottom;
  const isTyping = useKeyboardShown();
  const ownTabs = tabs.filter(tab => tab.roles.includes(role));

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) =>
        isTyping ? null : (
          <View role="tablist" style={[styles.bar, { paddingBottom }]}>
            {ownTabs.map(tab => (
              <TabButton
                key={tab.route}
                tab={tab}
                isActive={state.routes[state.index]?.name === tab.route}
                onPress={() => navigation.navigate(tab.route)}
              />
            ))}
          </View>
        )
      }
    >
      {tabs.map(tab => (
        <Tabs.Protected key={tab.route} guard={ownTabs.includes(tab)}>
          <Tabs.Screen name={tab.route} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}

type TabButtonProps = { tab: Tab; isActive: boolean; onPress: () => void };

function TabButton({ tab, isActive, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const ink = isActive ? "accent" : "neutral";
  const color = useInk(ink);

  return (
    <Tap
      role="tab"
      aria-label={tab.title}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isActive && styles.activePill]}>
        <Ionicons name={isActive ? tab.icon : `${tab.icon}-outline`} size={21} color={color} />
      </View>
      <Text variant="tab" ink={ink} maxFontSizeMultiplier={1.2}>
        {tab.title}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: space.sm },
  pill: { paddingHorizontal: 18, paddingVertical: space.xs, borderRadius: radius.round },
  activePill: { backgroundColor: tint(palette.accent) },
}));
