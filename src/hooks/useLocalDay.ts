import { startOfToday } from "date-fns/startOfToday";
import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useEffect, useState } from "react";
import { useOnForeground } from "./useOnForeground";

/** The start of the phone's local day. It changes at midnight. */
export function useLocalDay(): Date {
  const [day, setDay] = useState(() => startOfToday());

  // Timers stand still while the app is in the background.
  useOnForeground(() => setDay(startOfToday()));

  useEffect(() => {
    const timer = setTimeout(
      () => setDay(startOfToday()),
      startOfTomorrow().getTime() - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [day]);

  return day;
}
