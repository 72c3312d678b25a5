import { limits } from "@baton/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { EmailCode } from "../../hooks/useEmailCode";
import { showSuccess } from "../../store/toast";
import { Button, Buttons } from "../ui/Button";
import { Field } from "../ui/Field";

type Props = {
  emailCode: EmailCode;
  submitLabel: string;
  submitLook: "main" | "plain";
  children?: ReactNode;
};

export function CodeForm({ emailCode, submitLabel, submitLook, children }: Props): ReactNode {
  const { code, setCode } = emailCode;

  function type(text: string): void {
    const digits = text.replace(/\D/g, "").slice(0, limits.codeDigits);

    setCode(digits);
    if (digits.length === limits.codeDigits && digits !== code) void emailCode.verify(digits);
  }

  async function resend(): Promise<void> {
    if (await emailCode.send(emailCode.sentTo ?? "")) showSuccess("A new code is on its way.");
  }

  return (
    <>
      <Field
        mono
        autoFocus
        label="Six-digit code"
        value={code}
        onChangeText={type}
        error={emailCode.error}
        inputMode="numeric"
        autoComplete="one-time-code"
      />

      <Buttons>
        <Button
          look={submitLook}
          label={emailCode.isServerAway && code !== "" ? "Try again" : submitLabel}
          busy={emailCode.isBusy}
          onPress={() => emailCode.verify(code)}
        />
      </Buttons>

      <View style={styles.links}>
        <Button look="link" label="Send a new code" onPress={resend} />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-around" },
});
