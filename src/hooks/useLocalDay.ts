import { startOfToday } from "date-fns/startOfToday";
import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { createContext, use, useEffect, useState } from "react";
import { useOnForeground } from "./useOnForeground";

/** The start of the phone's local day. It changes at midnight. */
export function useDayWatch(): Date {
  const [day, setDay] = useState(() => startOfToday());

  // Timers pause in the background.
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

export const LocalDayContext = createContext(startOfToday());

export function useLocalDay(): Date {
  return use(LocalDayContext);
}
