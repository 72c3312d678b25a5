import type { Serial } from "@baton/domain";
import type { ReactNode } from "react";
import { useEmailCode } from "../../hooks/useEmailCode";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useWorkspace } from "../../hooks/useWorkspace";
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
  serials: Serial[];
  acceptedBy: string | undefined;
  onGoByName: () => void;
};

/** A member of staff accepts with a code from their own e-mail, typed into this phone. */
export function CodeAcceptance({
  draft,
  party,
  serials,
  acceptedBy,
  onGoByName,
}: Props): ReactNode {
  const { api, drafts } = useWorkspace();
  const isOffline = useIsOffline();

  const emailCode = useEmailCode(
    api,
    ({ token, user }) =>
      drafts.save(draft, { acceptance: { token, name: user.displayName, serials } }),
    {
      alreadySentTo: null,
      acceptance: {
        clientId: draft.id,
        direction: draft.direction,
        counterpart: party.counterpart,
        serials,
      },
    },
  );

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
          <CodeForm emailCode={emailCode} submitLabel="Accept" />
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

      {(isOffline || emailCode.isServerAway) && (
        <Buttons>
          <Button icon="edit-3" label="Accept by name instead" onPress={onGoByName} />
        </Buttons>
      )}
    </>
  );
}
