import { useEffect, useEffectEvent, useRef } from "react";
import type { FocusEvent, ScrollViewProps } from "react-native";
import { isKeyboardShown, subscribeToKeyboard } from "../lib/keyboard";

// Enough to show a field's label above it, and the start of its error below.
const MARGIN = 32;

type Focused = { field: FocusEvent["target"]; view: FocusEvent["currentTarget"] };

type Handlers = Pick<
  ScrollViewProps,
  "onFocus" | "onBlur" | "onLayout" | "onScroll" | "scrollEventThrottle"
>;

/**
 * Gives the props with which a scrolling view keeps its focused field above the keyboard. The
 * keyboard makes the view shorter, and iOS would leave a low field below its edge.
 */
export function useScrollToFocusedField(scrollTo: (offset: number) => void): Handlers {
  const focused = useRef<Focused>(null);
  const offset = useRef(0);

  function revealField(): void {
    if (!focused.current || !isKeyboardShown()) return;
    const { field, view } = focused.current;

    view.measureInWindow((_x, viewTop, _width, viewHeight) => {
      field.measureInWindow((_x, fieldTop, _width, fieldHeight) => {
        const hiddenBelow = fieldTop + fieldHeight + MARGIN - (viewTop + viewHeight);
        const roomAbove = fieldTop - MARGIN - viewTop;
        const distance = Math.min(hiddenBelow, roomAbove);

        if (distance > 0) scrollTo(offset.current + distance);
      });
    });
  }

  const onKeyboardChange = useEffectEvent(revealField);
  useEffect(() => subscribeToKeyboard(() => onKeyboardChange()), []);

  return {
    // A field's focus and blur events bubble up to the view.
    onFocus(event) {
      focused.current = { field: event.target, view: event.currentTarget };
      revealField();
    },
    onBlur() {
      focused.current = null;
    },
    onLayout: revealField,
    onScroll(event) {
      offset.current = event.nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 16,
  };
}
