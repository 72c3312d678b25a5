import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState, type RefObject } from "react";
import { Platform, type TextInput } from "react-native";
import { useStore } from "zustand";
import { isKeyboardShown } from "../lib/keyboard";
import { questions } from "../store/question";
import { useOnKeyboardHidden } from "./useKeyboardShown";

// Android runs focus() ahead of a prop that changed in the same frame.
const PROP_ARRIVES_WITHIN_MS = 50;

type ScannerFocus = {
  showsKeyboard: boolean;
  setWantsKeyboard: (wantsKeyboard: boolean) => void;
  onFocus: () => void;
  onBlur: () => void;
};

/**
 * Keeps the focus in the field that a hardware scanner types into, under an open question too.
 * Otherwise Android gives the focus to the first button, and the scanner's Enter presses it.
 */
export function useScannerFocus(
  input: RefObject<TextInput | null>,
  onTab: () => void,
): ScannerFocus {
  const isScreenInFront = useIsFocused();
  const question = useStore(questions, state => state.open);
  const [wantsKeyboard, setWantsKeyboard] = useState(false);
  const isBlurredOnPurpose = useRef(false);
  const showsKeyboard = wantsKeyboard && !question;
  const isLentToQuestion = question?.field !== undefined;

  useOnKeyboardHidden(() => setWantsKeyboard(false));

  useEffect(() => {
    if (!isScreenInFront || isLentToQuestion) return;

    const timer = setTimeout(() => input.current?.focus(), PROP_ARRIVES_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [input, isScreenInFront, showsKeyboard, isLentToQuestion]);

  // Whether a keyboard shows is settled as the focus arrives, so a change needs a blur first.
  useEffect(() => {
    const field = input.current;

    return () => {
      isBlurredOnPurpose.current = true;
      field?.blur();
    };
  }, [input, isScreenInFront, showsKeyboard]);

  function onFocus(): void {
    isBlurredOnPurpose.current = false;
  }

  function onBlur(): void {
    if (isBlurredOnPurpose.current || isLentToQuestion) return;

    // A Tab key moves the focus on, and this blur is the only sign of it. An iPhone that shows its
    // keyboard has no scanner attached, so there the text is a serial that is half typed.
    if (Platform.OS === "android" || !isKeyboardShown()) onTab();
    input.current?.focus();
  }

  return { showsKeyboard, setWantsKeyboard, onFocus, onBlur };
}
