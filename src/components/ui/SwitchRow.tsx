import type { ReactNode } from "react";
import { StyleSheet, Switch } from "react-native";
import { showFailure } from "../../store/toast";
import { fixed, space, usePalette } from "../../theme/theme";
import { Row } from "./Row";

type Props = {
  title: string;
  subtitle: string;
  lead: ReactNode;
  value: boolean;
  onChange: (value: boolean) => Promise<void>;
};

export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const palette = usePalette();

  return (
    <Row
      {...row}
      end={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={next => onChange(next).catch(showFailure)}
          trackColor={{ true: palette.accent, false: palette.outline }}
          thumbColor={fixed.onDark}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { marginHorizontal: space.sm } });
