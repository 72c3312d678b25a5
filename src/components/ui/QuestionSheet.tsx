import { useState, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useBottomInset } from "../../hooks/useBottomInset";
import { useHasJustAppeared } from "../../hooks/useHasJustAppeared";
import { messageOf } from "../../lib/errors";
import { inputError } from "../../lib/input-error";
import { cancelQuestion, type Choice, type OpenQuestion } from "../../store/question";
import { fixed, radius, space, themedStyles } from "../../theme/theme";
import { Button, Buttons } from "./Button";
import { Callout } from "./Callout";
import { Card } from "./Card";
import { Field, noAutocorrect } from "./Field";
import { Row } from "./Row";
import { Text } from "./Text";
import { Tile } from "./Tile";

const SERIAL_FIELD = { ...noAutocorrect, mono: true, autoFocus: true };

// A view over the whole app rather than a Modal: iOS won't show a picker while a Modal is closing.
export function QuestionSheet({ question }: { question: OpenQuestion }): ReactNode {
  const { title, message, field, choices, cancelLabel = "Cancel", answer } = question;
  const styles = useStyles();
  const paddingBottom = useBottomInset() + space.lg;
  const hasJustAppeared = useHasJustAppeared();
  const [text, setText] = useState(field?.initialText ?? "");
  const [error, setError] = useState<string>();
  const [failure, setFailure] = useState<string>();

  useAndroidBack(true, cancelQuestion);

  function lookOf(choice: Choice): "danger" | "main" | "plain" {
    if (choice.isDestructive) return "danger";
    return choice === choices.at(-1) ? "main" : "plain";
  }

  async function choose(choice: Choice): Promise<void> {
    const mistake = field && inputError(field.schema, text);

    setError(mistake);
    if (mistake) return;

    const typed = text.trim();
    if (!question.send) return answer(choice, typed);

    setFailure(undefined);
    await question.send(choice, typed).then(
      () => answer(choice, typed),
      (cause: unknown) => setFailure(messageOf(cause)),
    );
  }

  const buttons = choices.filter(choice => !choice.icon);
  const rows = choices.flatMap(choice =>
    choice.icon ? (
      <Row
        key={choice.label}
        lead={<Tile icon={choice.icon} tone="info" />}
        title={choice.label}
        onPress={hasJustAppeared ? undefined : () => choose(choice)}
      />
    ) : (
      []
    ),
  );

  return (
    <Animated.View entering={FadeIn.duration(160)} role="dialog" aria-modal style={styles.layer}>
      <Pressable
        aria-hidden
        disabled={hasJustAppeared}
        onPress={cancelQuestion}
        style={styles.backdrop}
      />

      <View style={[styles.sheet, { paddingBottom }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.words}>
          {question.warning ? <Callout tone="danger" message={question.warning} /> : null}
          <Text variant="title" role="heading">
            {title}
          </Text>
          {message ? <Text ink="neutral">{message}</Text> : null}
          {field && (
            <Field
              {...(field.isSerial && SERIAL_FIELD)}
              label={field.label}
              value={text}
              onChangeText={setText}
              error={error}
            />
          )}
          {rows.length > 0 && <Card>{rows}</Card>}
        </ScrollView>

        {failure && <Callout tone="danger" message={failure} />}

        <Buttons>
          {!question.hidesCancel && <Button label={cancelLabel} onPress={cancelQuestion} />}
          {buttons.map(choice => (
            <Button
              key={choice.label}
              label={choice.label}
              look={lookOf(choice)}
              ignoresTaps={hasJustAppeared}
              onPress={() => choose(choice)}
            />
          ))}
        </Buttons>
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles(palette => ({
  layer: { ...StyleSheet.absoluteFill, justifyContent: "flex-end" },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: fixed.backdrop },
  sheet: {
    maxHeight: "88%",
    gap: space.xl,
    padding: space.xl,
    paddingTop: space.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.bar,
  },
  words: { gap: space.md },
}));
