import {
  cargoCompanySchema,
  countOf,
  trackingNumberSchema,
  type Confirmation,
  type Parcel,
} from "@baton/domain";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useDirectory } from "../../hooks/useDirectory";
import { useFetchFirst } from "../../hooks/useFetchFirst";
import { useSendQuestions } from "../../hooks/useSendQuestions";
import { inputError } from "../../lib/input-error";
import type { Tracking } from "../../outbox/kinds/parcel-steps";
import { askToConfirm } from "../../store/question";
import { whyNotSendable } from "../../views/parcels/parcel-words";
import { LocationRow } from "../confirming/LocationRow";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Chip, ChipCloud } from "../ui/Chip";
import { noAutocorrect, Field } from "../ui/Field";
import { Header } from "../ui/Header";
import { Heading } from "../ui/Heading";
import { Body, Screen } from "../ui/Screen";
import { ChangeWarning } from "./ChangeWarning";

const OTHER = "Other";

const DROP_NUMBER = {
  title: "Discard the tracking number?",
  label: "Discard",
  isDestructive: true,
};

type Props = {
  parcel: Parcel;
  subtitle: string;
  /** How the parcel has changed since it was opened. Empty if it hasn't. */
  change: string;
  onSend: (tracking: Tracking, confirmation: Confirmation) => Promise<void>;
  onClose: () => void;
};

export function SendStep({ parcel, subtitle, change, onSend, onClose }: Props): ReactNode {
  const companies = useDirectory().data?.cargoCompanies ?? [];
  const [clientId] = useState(() => randomUUID());
  const confirming = useConfirmation(clientId);
  const askSendQuestions = useSendQuestions(parcel, change);
  const [chosen, setChosen] = useState<string | null>(null);
  const [otherCompany, setOtherCompany] = useState("");
  const [tracking, setTracking] = useState("");

  const isEditable = !confirming.isStamping;
  const cargoCompany = (chosen === OTHER ? otherCompany : (chosen ?? "")).trim();

  const missing = chosen
    ? (inputError(cargoCompanySchema, cargoCompany) ?? inputError(trackingNumberSchema, tracking))
    : "Choose a cargo company.";
  const obstacle = whyNotSendable(parcel) ?? missing;

  const send = useFetchFirst(async () => {
    if (obstacle) return;

    const trackingNumber = trackingNumberSchema.parse(tracking);
    if (!(await askSendQuestions(trackingNumber))) return;

    const confirmation = await confirming.stamp();
    if (!confirmation) return;

    await onSend({ cargoCompany, trackingNumber }, confirmation);
    onClose();
  });

  async function goBack(): Promise<void> {
    if (tracking.trim() === "" || (await askToConfirm(DROP_NUMBER))) onClose();
  }

  return (
    <Screen>
      <Header title="Send parcel" subtitle={subtitle} onBack={() => void goBack()} />

      <Body>
        <ChangeWarning change={change} />
        <Heading title="Cargo company" />
        <ChipCloud>
          {[...new Set([...companies, OTHER])].map(name => (
            <Chip
              key={name}
              label={name}
              selected={name === chosen}
              disabled={!isEditable}
              onPress={() => setChosen(name)}
            />
          ))}
        </ChipCloud>

        {chosen === OTHER && (
          <Field
            label="Company's name"
            value={otherCompany}
            editable={isEditable}
            onChangeText={setOtherCompany}
            autoCapitalize="words"
          />
        )}
        <Field
          {...noAutocorrect}
          mono
          label="Tracking number"
          value={tracking}
          editable={isEditable}
          onChangeText={setTracking}
        />

        <Card>
          <LocationRow confirming={confirming} />
        </Card>
      </Body>

      <ActionBar
        hint={obstacle ?? `${countOf(parcel.serials.length, "headset")} will be in transit.`}
      >
        <Button look="main" label="Mark sent" disabled={obstacle !== undefined} onPress={send} />
      </ActionBar>
    </Screen>
  );
}
