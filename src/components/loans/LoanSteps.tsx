import type { LoanDetail, OpenLoanStep } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { doneStepWords, openStepWords } from "../../views/loans/step-words";
import { recordLink } from "../../views/records/record-link";
import { notMadeRemark } from "../../views/stops/stop-words";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Heading } from "../ui/Heading";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

type Props = { loan: LoanDetail; onChangeCarrier: () => void };

function OpenStepRow({ step, loan, onChangeCarrier }: Props & { step: OpenLoanStep }): ReactNode {
  const today = useLocalDay();
  const { kind } = step;
  const isCarriers = kind !== "parcel_to_send" && kind !== "parcel_under_way";
  const verb = loan.carrierId ? "Change" : "Choose";

  return (
    <Row
      {...openStepWords(step, loan, today)}
      lead={<Tile icon="clock" tone="warning" />}
      remark={notMadeRemark(step, today)}
      end={
        isCarriers && (
          <Button
            look="link"
            label={verb}
            spokenLabel={`${verb} carrier`}
            onPress={onChangeCarrier}
          />
        )
      }
    />
  );
}

export function LoanSteps({ loan, onChangeCarrier }: Props): ReactNode {
  const today = useLocalDay();
  if (loan.doneSteps.length + loan.openSteps.length === 0) return null;

  return (
    <>
      <Heading title="Steps" />
      <Card>
        {loan.doneSteps.map(step => (
          <Row
            key={step.moveId}
            chevron
            {...doneStepWords(step, today)}
            lead={<Tile icon="check" tone="good" />}
            onPress={() => router.navigate(recordLink(step.moveId))}
          />
        ))}
        {loan.openSteps.map((step, index) => (
          <OpenStepRow key={index} step={step} loan={loan} onChangeCarrier={onChangeCarrier} />
        ))}
      </Card>
    </>
  );
}
