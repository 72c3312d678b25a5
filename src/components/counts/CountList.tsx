import type { Serial } from "@baton/domain";
import type { ComponentProps, ReactNode } from "react";
import { HeadsetRow } from "../headsets/HeadsetRow";
import type { SerialGroup } from "../headsets/SerialsStep";
import { FirstSerials } from "../scanning/FirstSerials";

type Props = SerialGroup & {
  rowOf: (serial: Serial) => Omit<ComponentProps<typeof HeadsetRow>, "serial">;
  onOpen: (group: SerialGroup) => void;
};

/** One of a count's findings. Empty, it shows nothing. */
export function CountList({ title, serials, rowOf, onOpen }: Props): ReactNode {
  return (
    <FirstSerials
      title={title}
      serials={serials}
      renderRow={serial => <HeadsetRow key={serial} serial={serial} {...rowOf(serial)} />}
      onOpen={onOpen}
    />
  );
}
