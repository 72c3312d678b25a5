import { countOf } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDamagedWork } from "../../hooks/useDamagedWork";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useOutbox } from "../../hooks/useOutbox";
import { isStuck, needsChecking } from "../../outbox/item";
import { space, tint, usePalette } from "../../theme/theme";
import { joinDetails } from "../../views/wording";
import { DetailsLine } from "../ui/DetailsLine";
import { Icon } from "../ui/Icon";
import { Tap } from "../ui/Tap";

export function SyncBanner(): ReactNode {
  const palette = usePalette();
  const items = useOutbox();
  const damaged = useDamagedWork();
  const isOffline = useIsOffline();

  const queued = items.filter(item => item.state === "queued");
  const stuck = items.filter(isStuck).length + damaged.length;
  const toCheck = items.filter(needsChecking).length;
  const tone = stuck > 0 ? "danger" : "warning";
  const backgroundColor = stuck > 0 ? tint(palette.danger) : palette.banner;

  // Work that goes at the first attempt needs no banner.
  if (!isOffline && stuck + toCheck === 0 && queued.every(item => item.attempts === 0)) return null;

  return (
    <Tap
      onPress={() => router.navigate("/outbox")}
      hitSlop={space.sm}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={isOffline ? "wifi-off" : "upload-cloud"} ink={tone} size={15} />
      <View aria-live="polite" style={styles.words}>
        <DetailsLine
          variant="strongLabel"
          ink="text"
          text={joinDetails(
            isOffline && "Offline",
            queued.length > 0 && countOf(queued.length, "queued item"),
            stuck > 0 && `${countOf(stuck, "item")} to fix`,
            toCheck > 0 && `${countOf(toCheck, "sent item")} to check`,
          )}
        />
      </View>
      <Icon name="chevron-right" size={15} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: 32,
    paddingHorizontal: space.lg,
  },
  words: { flexShrink: 1 },
});
