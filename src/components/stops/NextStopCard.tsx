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
          <Text variant="label" ink="neutral" role="heading" style={styles.words}>
            {joinDetails("Next stop", loanOfStop(stop))}
          </Text>
          {dueAt && <Pill {...dueWords(dueAt, today)} />}
        </View>

        <View accessible style={styles.line}>
          <Tile {...row.tile} />
          <View style={styles.words}>
            <Text variant="heading">{stop.counterpartName}</Text>
            {stop.site && (
              <Text variant="label" ink="neutral" selectable>
                {addressAndContact(stop.site)}
              </Text>
            )}
          </View>
        </View>

        <Text variant="rowTitle">{whatToDo(stop)}</Text>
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
