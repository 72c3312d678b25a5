import type { HeadsetStatus, Serial } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { statusWords } from "../../views/wording";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

export type HeadsetLine = { serial: Serial; status: HeadsetStatus; holderName?: string };

export function HeadsetRow({ serial, status, holderName }: HeadsetLine): ReactNode {
  return (
    <Row
      mono
      lead={<Tile icon="headphones" tone={statusWords[status].tone} />}
      title={serial}
      subtitle={holderName}
      pill={statusWords[status]}
      onPress={() => router.navigate(`/headset/${serial}`)}
    />
  );
}
