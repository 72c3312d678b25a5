import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocalDay } from "../../hooks/useLocalDay";
import { space } from "../../theme/theme";
import { dueWords } from "../../views/dates";
import { addressAndContact } from "../../views/fleet/site-words";
import type { StopRow } from "../../views/stops/carrier-day";
import { loanOfStop, whatToDo } from "../../views/stops/stop-words";
import { joinDetails } from "../../views/wording";
import { PlanNote } from "../plans/PlanNote";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { DetailsLine } from "../ui/DetailsLine";
import { Pill } from "../ui/Pill";
import { Text } from "../ui/Text";
import { Tile } from "../ui/Tile";
import { StopButtons } from "./StopButtons";

type Props = {
  row: StopRow;
  /** Plain when something more pressing has the main button. */
  look: "main" | "plain";
  onOpen: (link: string) => void;
};

function scanLabel({ state, stop }: StopRow): string {
  if (state === "begun") return "Continue scanning";
  return stop.direction === "give" ? "Scan and hand over" : "Scan and take";
}

export function NextStopCard({ row, look, onOpen }: Props): ReactNode {
  const today = useLocalDay();
  const { stop, dueAt, remark } = row;

  return (
    <Card>
      <View style={styles.card}>
        <View style={styles.line}>
          <View accessible role="heading" style={styles.words}>
            <DetailsLine text={joinDetails("Next stop", loanOfStop(stop))} />
          </View>
          {dueAt && <Pill {...dueWords(dueAt, today)} />}
        </View>

        <View accessible style={styles.line}>
          <Tile {...row.tile} />
          <View style={styles.words}>
            <Text variant="heading" numberOfLines={2}>
              {stop.counterpartName}
            </Text>
            {stop.site && (
              <DetailsLine selectable text={addressAndContact(stop.site)} numberOfLines={4} />
            )}
          </View>
        </View>

        <Text variant="rowTitle" numberOfLines={2}>
          {whatToDo(stop)}
        </Text>
        {remark && (
          <Text variant="strongLabel" ink={remark.tone} numberOfLines={2}>
            {remark.label}
          </Text>
        )}
        {stop.note ? <PlanNote key={stop.refId} note={stop.note} /> : null}

        <StopButtons stop={stop} />
        <Button
          look={look}
          icon="maximize"
          label={scanLabel(row)}
          onPress={() => onOpen(row.link)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, paddingTop: space.md },
  line: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
