import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import type { CalendarProps } from "./device";

// Android's is a dialog, which would open again if it stayed mounted after a choice.
const IS_DIALOG = Platform.OS === "android";

export function Calendar({ value, earliest, onPick, onClose }: CalendarProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display={IS_DIALOG ? "default" : "inline"}
      value={value}
      minimumDate={earliest}
      onValueChange={(_event, date) => {
        if (IS_DIALOG) onClose();
        onPick(date);
      }}
      onDismiss={onClose}
    />
  );
}
