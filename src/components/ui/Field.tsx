import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import type { IconName } from "../../theme/labels";
import { radius, space, themedStyles, TOUCH_TARGET, usePalette } from "../../theme/theme";
import { monospace, type } from "../../theme/type";
import { Callout } from "./Callout";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = Omit<TextInputProps, "style"> & {
  label: string;
  /** With an icon the field is compact, and its label is its placeholder. */
  icon?: IconName;
  mono?: boolean;
  error?: string;
  end?: ReactNode;
  ref?: Ref<TextInput>;
};

export function Field({ label, icon, mono, error, end, ...input }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [hasFocus, setHasFocus] = useState(false);

  return (
    <View style={styles.field}>
      {!icon && (
        <Text variant="label" ink="neutral" aria-hidden>
          {label}
        </Text>
      )}

      <View style={[styles.box, hasFocus && styles.focused]}>
        {icon && <Icon name={icon} ink="neutral" size={18} />}
        <TextInput
          aria-label={label}
          placeholder={icon ? label : undefined}
          placeholderTextColor={palette.neutral}
          cursorColor={palette.accent}
          {...input}
          onFocus={event => {
            setHasFocus(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setHasFocus(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, mono && monospace, input.multiline && styles.tall]}
        />
        {end}
      </View>

      {error ? <Callout tone="danger" message={error} /> : null}
    </View>
  );
}

/** For text that the keyboard must not correct, such as a serial. */
export const noAutocorrect = {
  autoCapitalize: "characters",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
} as const satisfies TextInputProps;

const useStyles = themedStyles(palette => ({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.input,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingRight: 14,
    fontFamily: type.input.fontFamily,
    fontSize: type.input.fontSize,
    color: palette.text,
  },
  tall: { minHeight: 100, paddingVertical: space.md, textAlignVertical: "top" },
}));
