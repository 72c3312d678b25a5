import { router } from "expo-router";
import type { ReactNode } from "react";
import type { AttentionLine } from "../../views/attention/attention-line";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

export function AttentionRow({ line }: { line: AttentionLine }): ReactNode {
  return (
    <Row
      chevron
      lead={<Tile icon={line.icon} tone={line.tone} />}
      title={line.title}
      subtitle={line.subtitle}
      maxSubtitleLines={2}
      onPress={() => router.navigate(line.link)}
    />
  );
}
