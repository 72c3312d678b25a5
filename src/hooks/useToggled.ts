import type { Serial } from "@baton/domain";
import { useState } from "react";

type Toggled = {
  toggled: ReadonlySet<Serial>;
  toggle: (serial: Serial) => void;
  setToggled: (serials: ReadonlySet<Serial>) => void;
};

/** The serials that the user has tapped in a list of checkboxes. */
export function useToggled(): Toggled {
  const [toggled, setToggled] = useState<ReadonlySet<Serial>>(new Set());

  function toggle(serial: Serial): void {
    setToggled(before => {
      const after = new Set(before);

      if (after.has(serial)) after.delete(serial);
      else after.add(serial);

      return after;
    });
  }

  return { toggled, toggle, setToggled };
}
