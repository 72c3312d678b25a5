import { formatCount, type CorrectionKind, type Serial } from "@baton/domain";
import type { ReactNode } from "react";
import {
  chosenTitle,
  CORRECTION_KINDS,
  correctionWords,
} from "../../views/corrections/correction-words";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { Header } from "../ui/Header";
import { Row } from "../ui/Row";
import { Body, Screen } from "../ui/Screen";
import { Tile } from "../ui/Tile";

type Props = {
  chosen: Serial[];
  affectedBy: (kind: CorrectionKind) => Serial[];
  isUnreachable: boolean;
  onChoose: (kind: CorrectionKind) => void;
};

export function KindStep({ chosen, affectedBy, isUnreachable, onChoose }: Props): ReactNode {
  function offer(kind: CorrectionKind): ReactNode {
    const count = affectedBy(kind).length;
    if (count === 0) return null;

    const share = `Applies to ${formatCount(count)} of ${formatCount(chosen.length)}`;

    return (
      <Row
        key={kind}
        chevron
        lead={<Tile {...correctionWords[kind]} />}
        title={correctionWords[kind].label}
        subtitle={correctionWords[kind].about}
        remark={count < chosen.length ? { label: share, tone: "warning" } : undefined}
        onPress={() => onChoose(kind)}
      />
    );
  }

  return (
    <Screen>
      <Header isModal title="Correct the record" subtitle={chosenTitle(chosen)} />

      <Body>
        {isUnreachable && (
          <Callout
            tone="warning"
            message="The server couldn't be reached. A correction needs it."
          />
        )}
        <Card>{CORRECTION_KINDS.map(offer)}</Card>
      </Body>
    </Screen>
  );
}
