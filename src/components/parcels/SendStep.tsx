import { cargoCompanySchema, trackingNumberSchema, type Confirmation } from "@baton/domain";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useDirectory } from "../../hooks/useDirectory";
import { inputError } from "../../lib/input-error";
import type { Tracking } from "../../outbox/kinds/parcel-steps";
import { askToConfirm } from "../../store/question";
import { LocationRow } from "../confirming/LocationRow";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Chip, ChipCloud } from "../ui/Chip";
import { noAutocorrect, Field } from "../ui/Field";
import { Header } from "../ui/Header";
import { Heading } from "../ui/Heading";
import { Body, Screen } from "../ui/Screen";

const OTHER = "Other";

const DROP_NUMBER = {
  title: "Discard the tracking number?",
  label: "Discard",
  isDestructive: true,
};

type Props = {
  subtitle: string;
  onSend: (tracking: Tracking, confirmation: Confirmation) => Promise<void>;
  onBack: () => void;
};

export function SendStep({ subtitle, onSend, onBack }: Props): ReactNode {
  const companies = useDirectory().data?.cargoCompanies ?? [];
  const [clientId] = useState(() => randomUUID());
  const confirming = useConfirmation(clientId);
  const [chosen, setChosen] = useState<string | null>(null);
  const [otherCompany, setOtherCompany] = useState("");
  const [tracking, setTracking] = useState("");

  const isEditable = !confirming.isStamping;
  const cargoCompany = (chosen === OTHER ? otherCompany : (chosen ?? "")).trim();
  const trackingNumber = tracking.trim();

  const missing = chosen
    ? (inputError(cargoCompanySchema, cargoCompany) ??
      inputError(trackingNumberSchema, trackingNumber))
    : "Choose a cargo company.";

  async function send(): Promise<void> {
    const confirmation = await confirming.stamp();
    if (confirmation) await onSend({ cargoCompany, trackingNumber }, confirmation);
  }

  async function goBack(): Promise<void> {
    if (trackingNumber === "" || (await askToConfirm(DROP_NUMBER))) onBack();
  }

  return (
    <Screen>
      <Header title="Send parcel" subtitle={subtitle} onBack={() => void goBack()} />

      <Body>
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

      <ActionBar hint={missing ?? "Its headsets will be in transit."}>
        <Button look="main" label="Mark sent" disabled={missing !== undefined} onPress={send} />
      </ActionBar>
    </Screen>
  );
}
