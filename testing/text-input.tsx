// A TextInput that keeps its text, focus and count of keys as the native views do.
import { useImperativeHandle, useState } from "react";

/** The native side of the one field on screen. A test plays its keyboard or scanner. */
export const nativeField = {
  props: null,
  text: "",
  eventCount: 0,
  hasFocus: false,
  showsKeyboard: false,

  reset() {
    Object.assign(nativeField, { text: "", eventCount: 0, hasFocus: false, showsKeyboard: false });
  },

  focus() {
    if (nativeField.hasFocus) return;

    nativeField.hasFocus = true;
    nativeField.showsKeyboard = nativeField.props.showSoftInputOnFocus;
    nativeField.props.onFocus();
  },

  blur() {
    if (!nativeField.hasFocus) return;

    nativeField.hasFocus = false;
    nativeField.showsKeyboard = false;
    nativeField.props.onBlur();
  },

  /** Keys reach only a field that has the focus. A line break is Enter. */
  press(keys: string) {
    for (const key of keys) {
      if (!nativeField.hasFocus) return;

      if (key === "\n") {
        nativeField.props.onSubmitEditing({ nativeEvent: { text: nativeField.text } });
      } else {
        nativeField.text += key;
        nativeField.eventCount += 1;
        nativeField.props.onChangeText(nativeField.text);
      }
    }
  },

  /** Gives the methods of the field's ref, which know the count of keys as of their render. */
  connect(props, renderedCount: number) {
    nativeField.props = props;

    function clear() {
      if (renderedCount === nativeField.eventCount) nativeField.text = "";
    }
    return { focus: nativeField.focus, blur: nativeField.blur, clear };
  },
};

export default function TextInput({ ref, ...props }) {
  const [renderedCount, setRenderedCount] = useState(0);

  function onChangeText(text: string) {
    props.onChangeText(text);
    setRenderedCount(nativeField.eventCount);
  }

  useImperativeHandle(ref, () => nativeField.connect({ ...props, onChangeText }, renderedCount));
  return null;
}
