import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Platform } from "react-native";
import type { CalendarProps } from "./device";

/** Opened once. The library's component would reset the dialog's choice at every render. */
function AndroidDialog({ value, earliest, onPick, onClose }: CalendarProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      minimumDate: earliest,
      onValueChange(_event, date) {
        onClose();
        onPick(date);
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);

  return null;
}

function InlineCalendar({ value, earliest, onPick }: CalendarProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      minimumDate={earliest}
      onValueChange={(_event, date) => onPick(date)}
    />
  );
}

export const Calendar = Platform.OS === "android" ? AndroidDialog : InlineCalendar;
