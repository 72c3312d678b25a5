import { countOf } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import type { EmailCode } from "../../hooks/useEmailCode";
import { useServices } from "../../hooks/useServices";
import { useUnsentOnPhone } from "../../hooks/useUnsentOnPhone";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Field } from "../ui/Field";

export function EmailForm({ emailCode }: { emailCode: EmailCode }): ReactNode {
  const [email, setEmail] = useState("");
  const unsent = useUnsentOnPhone();
  const wasRejected = useStore(
    useServices().session.state,
    state => state.status === "signed_out" && state.wasRejected,
  );

  return (
    <>
      {wasRejected && (
        <Callout tone="info" message="You were signed out. Sign in again, or ask operations." />
      )}
      {unsent > 0 && (
        <Callout
          tone="warning"
          message={`${countOf(unsent, "unsent item")} on this phone will go when the owner signs in.`}
        />
      )}

      <Field
        label="Work e-mail"
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => void emailCode.send(email)}
        error={emailCode.error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />

      <Button
        look="main"
        label={emailCode.isServerAway ? "Try again" : "Send code"}
        busy={emailCode.isBusy}
        onPress={() => emailCode.send(email)}
      />
    </>
  );
}
