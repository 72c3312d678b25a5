import { useEffect, useRef, useState, type ReactNode } from "react";
import type { TextInput } from "react-native";
import { useScanFeedback } from "../../hooks/useScanFeedback";
import { useScannerFocus } from "../../hooks/useScannerFocus";
import { createTypedEntry } from "../../lib/typed-entry";
import { isQuestionOpen, warnInQuestion } from "../../store/question";
import { rejection } from "../../views/scanning/outcome";
import { noAutocorrect, Field } from "../ui/Field";
import { IconButton } from "../ui/IconButton";

const REFUSAL = "That scan was not added. Answer this first, then scan it again.";

type Props = { onEntry: (text: string) => void };

/**
 * Holds the focus without a keyboard on screen, so that a hardware scanner can type one serial
 * after another, each ended by Enter or Tab. A tap brings the keyboard up.
 */
export function SerialField({ onEntry }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  const [entry] = useState(createTypedEntry);
  const [submitCount, setSubmitCount] = useState(0);
  const { announce } = useScanFeedback();

  // clear() is ignored unless TextInput has rendered since the last key, so it waits for a render.
  // By then the next scan may have begun, and its first keys must stay.
  useEffect(() => {
    if (submitCount > 0 && !entry.isUnfinished()) input.current?.clear();
  }, [entry, submitCount]);

  function refuseScan(): void {
    announce(rejection(REFUSAL));
    warnInQuestion(REFUSAL);
  }

  function submit(): void {
    for (const text of entry.end()) {
      if (isQuestionOpen()) refuseScan();
      else onEntry(text);
    }
    setSubmitCount(count => count + 1);
  }

  function change(text: string): void {
    entry.changed(text);
    if (text.endsWith("\t")) submit();
  }

  const { showsKeyboard, setWantsKeyboard, onFocus, onBlur } = useScannerFocus(input, submit);

  // The field is uncontrolled: a scanner types faster than a controlled one can follow.
  return (
    <Field
      {...noAutocorrect}
      ref={input}
      icon="edit-3"
      label="Type a serial"
      showSoftInputOnFocus={showsKeyboard}
      submitBehavior="submit"
      enterKeyHint="enter"
      onFocus={onFocus}
      onBlur={onBlur}
      onPressIn={() => setWantsKeyboard(true)}
      onChangeText={change}
      onSubmitEditing={submit}
      end={
        // TalkBack's double tap on the field sends no onPressIn, so it needs a button.
        <IconButton
          look="quiet"
          icon={showsKeyboard ? "chevron-down" : "chevron-up"}
          label={showsKeyboard ? "Hide keyboard" : "Show keyboard"}
          onPress={() => setWantsKeyboard(!showsKeyboard)}
        />
      }
    />
  );
}
