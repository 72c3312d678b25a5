import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, type TextInput } from "react-native";
import { useStore } from "zustand";
import { useKeyboardShown } from "../../hooks/useKeyboardShown";
import { createTypedEntry } from "../../lib/typed-entry";
import { questions } from "../../store/question";
import { noAutocorrect, Field } from "../ui/Field";
import { IconButton } from "../ui/IconButton";

// Android runs focus() ahead of a prop that changed in the same frame.
const PROP_ARRIVES_WITHIN_MS = 50;

type Props = { onEntry: (text: string) => void };

/**
 * Holds the focus without a keyboard on screen, so that a hardware scanner can type one serial
 * after another. A tap brings the keyboard up.
 */
export function SerialField({ onEntry }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  const [entry] = useState(createTypedEntry);
  const [wantsKeyboard, setWantsKeyboard] = useState(false);
  const isTyping = useKeyboardShown();
  const isQuestionOpen = useStore(questions, state => state.open !== null);
  const shouldHoldFocus = useIsFocused() && !isQuestionOpen;

  useEffect(() => {
    if (!shouldHoldFocus) return;

    // Whether a keyboard shows is settled as the focus arrives, so a change needs a new focus.
    const field = input.current;
    const timer = setTimeout(() => field?.focus(), PROP_ARRIVES_WITHIN_MS);

    return () => {
      clearTimeout(timer);
      field?.blur();
    };
  }, [shouldHoldFocus, wantsKeyboard]);

  useEffect(() => {
    if (!isTyping) return;

    const subscription = Keyboard.addListener("keyboardDidHide", () => setWantsKeyboard(false));
    return () => subscription.remove();
  }, [isTyping]);

  function submit(text: string): void {
    const typed = entry.submitted(text);

    input.current?.clear();
    if (typed !== null) onEntry(typed);
  }

  // The field is uncontrolled: a scanner types faster than a controlled one can follow.
  return (
    <Field
      {...noAutocorrect}
      ref={input}
      icon="edit-3"
      label="Type a serial"
      showSoftInputOnFocus={wantsKeyboard}
      submitBehavior="submit"
      enterKeyHint="enter"
      onPressIn={() => setWantsKeyboard(true)}
      onChangeText={entry.changed}
      onSubmitEditing={event => submit(event.nativeEvent.text)}
      end={
        wantsKeyboard && (
          <IconButton
            look="bare"
            icon="chevron-down"
            label="Hide keyboard"
            onPress={() => setWantsKeyboard(false)}
          />
        )
      }
    />
  );
}
