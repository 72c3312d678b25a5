import { formatCount, limits, reasonSchema, type CorrectionKind, type Serial } from "@baton/domain";
import type { ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { inputError } from "../../lib/input-error";
import {
  chosenTitle,
  consequenceOf,
  correctionWords,
} from "../../views/corrections/correction-words";
import { whyRetired } from "../../views/headsets/headset-now";
import { joinDetails } from "../../views/wording";
import { HeadsetRow } from "../headsets/HeadsetRow";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { CardList, countedSection } from "../ui/CardList";
import { Field } from "../ui/Field";
import { Header } from "../ui/Header";
import { Screen } from "../ui/Screen";

type Props = {
  kind: CorrectionKind;
  chosen: Serial[];
  /** Those of the chosen that the correction changes. */
  serials: Serial[];
  /** What has happened to them meanwhile. Empty if nothing has. */
  warning: string;
  holderName?: string;
  reason: string;
  onChangeReason: (reason: string) => void;
  onConfirm: () => Promise<void>;
  onBack?: () => void;
};

export function ReasonStep(props: Props): ReactNode {
  const { kind, chosen, serials, warning, holderName, reason, onChangeReason, onConfirm, onBack } =
    props;
  const fleet = useFleet();
  const words = correctionWords[kind];

  const leftOut = chosen.length - serials.length;
  const retires = kind === "lost" || kind === "not_a_headset";
  const obstacle =
    serials.length === 0 ? "There is nothing to change." : inputError(reasonSchema, reason);

  function whereItIs(serial: Serial): string {
    const headset = fleet.find(serial);
    return joinDetails(
      headset?.holder.name,
      fleet.isMissing(serial) && "Missing",
      whyRetired(headset),
    );
  }

  return (
    <Screen>
      <Header title={words.label} subtitle={chosenTitle(chosen)} onBack={onBack} />

      <CardList
        above={
          <>
            {warning ? <Callout tone="warning" message={warning} /> : null}
            {serials.length > 0 && (
              <Callout tone="info" message={consequenceOf({ kind, serials, holderName }, fleet)} />
            )}
            {leftOut > 0 && (
              <Callout
                tone="warning"
                message={`${formatCount(leftOut)} left out: ${words.leftOut}.`}
              />
            )}
            <Field
              multiline
              label="Reason"
              value={reason}
              maxLength={limits.reasonLength}
              onChangeText={onChangeReason}
            />
          </>
        }
        sections={[countedSection("Headsets", serials)]}
        keyOf={serial => serial}
        renderRow={serial => (
          <HeadsetRow serial={serial} detail={whereItIs(serial)} onPress={null} />
        )}
      />

      <ActionBar hint={obstacle ?? "The history will show your name and this reason."}>
        <Button
          look={retires ? "danger" : "main"}
          label={words.label}
          disabled={obstacle !== undefined}
          onPress={onConfirm}
        />
      </ActionBar>
    </Screen>
  );
}
