import type { Item } from "@baton/domain";
import type { ReactNode } from "react";
import { useAcceptanceCode } from "../../hooks/useAcceptanceCode";
import { useIsOffline } from "../../hooks/useIsOffline";
import type { HandoffDraft } from "../../storage/draft";
import type { Party } from "../../views/handoff/parties";
import { CodeForm } from "../sign-in/CodeForm";
import { Button, Buttons } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

type Props = {
  draft: HandoffDraft;
  party: Party;
  items: Item[];
  acceptedBy: string | undefined;
  /** The handoff is over and only its record is being corrected, so the counterpart may have left. */
  isCorrection: boolean;
  onAcceptByName: () => void;
};

/** A member of staff accepts with a code from their own e-mail, typed into this phone. */
export function CodeAcceptance(props: Props): ReactNode {
  const { draft, party, items, acceptedBy, isCorrection, onAcceptByName } = props;
  const isOffline = useIsOffline();
  const emailCode = useAcceptanceCode(draft, party.counterpart, items);

  if (acceptedBy) {
    return (
      <Card>
        <Row
          lead={<Tile icon="user-check" tone="good" />}
          title={`Accepted by ${acceptedBy}`}
          subtitle="With their code"
        />
      </Card>
    );
  }

  return (
    <>
      {emailCode.sentTo ? (
        <>
          <Callout tone="info" message={`We sent a code to ${emailCode.sentTo}.`} />
          <CodeForm emailCode={emailCode} submitLabel="Accept" submitLook="plain">
            {party.acceptors.length > 1 && (
              <Button look="link" label="Ask someone else" onPress={emailCode.startOver} />
            )}
          </CodeForm>
        </>
      ) : (
        <Buttons>
          {party.acceptors.map(({ id, displayName, email }) => (
            <Button
              key={id}
              icon="mail"
              label={`Send a code to ${displayName}`}
              onPress={() => emailCode.send(email)}
            />
          ))}
        </Buttons>
      )}

      {!emailCode.sentTo && emailCode.error && <Callout tone="danger" message={emailCode.error} />}

      {(isCorrection || isOffline || emailCode.isServerAway) && (
        <Buttons>
          <Button icon="edit-3" label="Accept by name instead" onPress={onAcceptByName} />
        </Buttons>
      )}
    </>
  );
}
