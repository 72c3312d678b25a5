import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useBottomInset } from "../../hooks/useBottomInset";
import { useEmailCode } from "../../hooks/useEmailCode";
import { useScrollToFocusedField } from "../../hooks/useScrollToFocusedField";
import { useServices } from "../../hooks/useServices";
import { space } from "../../theme/theme";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { CodeForm } from "./CodeForm";
import { EmailForm } from "./EmailForm";
import { SignInHead } from "./SignInHead";

export function SignInScreen(): ReactNode {
  const { publicApi, session } = useServices();
  const emailCode = useEmailCode(publicApi, session.signIn);
  const paddingBottom = useBottomInset() + space.xl;
  const scrollView = useRef<ScrollView>(null);
  const fieldScrolling = useScrollToFocusedField(y => scrollView.current?.scrollTo({ y }));
  const { sentTo } = emailCode;

  return (
    <Screen>
      <ScrollView
        {...fieldScrolling}
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <SignInHead
          title={sentTo ? "Enter the code" : "Sign in"}
          message={sentTo ? `We sent it to ${sentTo}.` : "We will e-mail you a six-digit code."}
        />

        <View style={[styles.form, { paddingBottom }]}>
          {sentTo ? (
            <CodeForm emailCode={emailCode} submitLabel="Sign in" submitLook="main">
              <Button look="link" label="Use another e-mail" onPress={emailCode.startOver} />
            </CodeForm>
          ) : (
            <EmailForm emailCode={emailCode} />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  form: { gap: space.md, padding: space.xl },
});
