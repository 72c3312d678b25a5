import type { Serial } from "@baton/domain";
import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import type { Action } from "../../hooks/useAction";
import { useFleet } from "../../hooks/useFleet";
import { joinDetails } from "../../views/wording";
import { Row } from "../ui/Row";

type Props = Omit<ComponentProps<typeof Row>, "title" | "mono" | "subtitle" | "onPress"> & {
  serial: Serial;
  /** Follows the model. */
  detail?: string | null;
  /** Opens the headset's page unless given. Null makes a row that can't be tapped. */
  onPress?: Action | null;
};

/** A headset in any list: its serial, and under that its model. */
export function HeadsetRow({ serial, detail, onPress, ...row }: Props): ReactNode {
  const model = useFleet().find(serial)?.model;
  const opensPage = onPress === undefined;

  return (
    <Row
      mono
      title={serial}
      subtitle={joinDetails(model, detail)}
      chevron={opensPage && !row.pill && !row.end}
      onPress={opensPage ? () => router.navigate(`/headset/${serial}`) : (onPress ?? undefined)}
      {...row}
    />
  );
}
