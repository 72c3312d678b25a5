import type { ReactElement } from "react";
import type { CalendarProps } from "../../src/device/device";
import { dayOf, startOf } from "../../src/views/days";

export function Calendar({ value, earliest, onPick }: CalendarProps): ReactElement {
  return (
    <input
      className="preview-calendar"
      type="date"
      aria-label="Calendar"
      defaultValue={dayOf(value)}
      min={earliest && dayOf(earliest)}
      max="2999-12-31"
      onChange={({ target }) =>
        target.value && target.validity.valid && onPick(startOf(target.value))
      }
    />
  );
}
