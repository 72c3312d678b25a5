import { router } from "expo-router";
import type { ReactNode } from "react";
import type { CountLine } from "../../views/fleet/fleet-lines";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

export function CountRow({ line }: { line: CountLine }): ReactNode {
  return (
    <Row
      lead={<Tile icon={line.icon} tone={line.tone} />}
      title={line.title}
      subtitle={line.subtitle}
      count={line.count}
      onPress={() => router.navigate(line.link)}
    />
  );
}
