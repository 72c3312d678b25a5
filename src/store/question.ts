import { AccessibilityInfo, Keyboard } from "react-native";
import type { ZodString } from "zod";
import { createStore } from "zustand/vanilla";
import { isKeyboardShown } from "../lib/keyboard";
import type { IconName } from "../theme/labels";

/** One with an icon is a row in a list, and any other a button. */
export type Choice = { label: string; isDestructive?: boolean; icon?: IconName };

type Question<Option extends Choice> = {
  title: string;
  message?: string;
  field?: { label: string; schema: ZodString; initialText?: string; isSerial?: boolean };
  choices: Option[];
  cancelLabel?: string;
  hidesCancel?: boolean;
  /** Runs before the sheet closes. If it fails, the sheet shows why and keeps what was typed. */
  send?(choice: Option, text: string): Promise<void>;
};

export type OpenQuestion = Question<Choice> & {
  number: number;
  warning?: string;
  answer: (choice: Choice | null, text?: string) => void;
};

export const questions = createStore<{ open: OpenQuestion | null }>(() => ({ open: null }));

let asked = 0;

export function isQuestionOpen(): boolean {
  return questions.getState().open !== null;
}

export function cancelQuestion(): void {
  questions.getState().open?.answer(null);
}

/** For what goes wrong while a question's backdrop covers the screen. */
export function warnInQuestion(warning: string): void {
  questions.setState(({ open }) => ({ open: open && { ...open, warning } }));
}

/** Puts a question in a bottom sheet, one at a time. Gives null when the user cancels. */
export function showQuestion<Option extends Choice>(
  question: Question<Option>,
): Promise<{ choice: Option; text: string } | null> {
  cancelQuestion();
  // Dismissing also blurs the field, and a hardware scanner's field must keep the focus.
  if (isKeyboardShown()) Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(question.title);
  asked += 1;

  return new Promise(resolve => {
    function answer(chosen: Choice | null, text = ""): void {
      const choice = question.choices.find(each => each === chosen);

      // A slow `send` can end after this question was cancelled and another was opened.
      if (questions.getState().open?.answer === answer) questions.setState({ open: null });
      resolve(choice ? { choice, text } : null);
    }

    questions.setState({ open: { ...question, number: asked, answer } });
  });
}

type YesOrNo = Omit<Question<Choice>, "choices" | "field"> & Choice;

export async function askToConfirm({
  label,
  isDestructive,
  ...question
}: YesOrNo): Promise<boolean> {
  const answer = await showQuestion({ ...question, choices: [{ label, isDestructive }] });
  return answer !== null;
}
